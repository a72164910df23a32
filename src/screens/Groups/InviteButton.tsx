import {type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {useDependencies} from '../../hooks/useDependencies';

interface Props {
    groupId: string;
}

export function InviteButton({groupId}: Props): ReactElement {
    const {router} = useDependencies();
    return (
        <Button
            label="Invite"
            icon="user-plus"
            onPress={() => router.push({name: 'Groups/Invite', groupId})}
            style={styles.button}
        />
    );
}

const styles = StyleSheet.create({
    button: {minWidth: 104},
});
