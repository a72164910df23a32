import {type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {enableNotifications} from '../../store/alerts/alertAccess';
import {selectAlertAccess} from '../../store/alerts/alertAccessSlice';

/** Shows whether the system allows notifications, and leads to where that is changed. */
export function PermissionCard(): ReactElement {
    const dispatch = useAppDispatch();
    const {permissions} = useDependencies();
    const {hasNotificationPermission} = useAppSelector(selectAlertAccess);

    if (hasNotificationPermission) {
        return (
            <Card hasPadding={false}>
                <ListRow
                    title="Allowed on this phone"
                    subtitle="Open system settings"
                    leading={<IconTile icon="bell" />}
                    onPress={permissions.openSettings}
                />
            </Card>
        );
    }
    return (
        <Card hasPadding={false}>
            <ListRow
                title="Off on this phone"
                subtitle="Timers won't ring, and everything below shows only in Activity."
                leading={<IconTile icon="bell-slash" />}
            />
            <Button
                label="Turn on notifications"
                onPress={() => dispatch(enableNotifications())}
                style={styles.button}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    button: {marginHorizontal: 16, marginBottom: 16},
});
