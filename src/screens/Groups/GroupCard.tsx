import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {type Group} from '../../entities/group';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppSelector} from '../../hooks/useStore';
import {selectUnseenSubmissions} from '../../store/groups/groupSelectors';
import {MAX_FIXED_FONT_SCALE, MAX_TITLE_FONT_SCALE} from '../../styles/typography';
import {CookedCount} from './CookedCount';
import {DishStrip} from './DishStrip';
import {useCookTime} from './useCookTime';

interface Props {
    group: Group;
}

/** Opens a group that the user is in. */
export function GroupCard({group}: Props): ReactElement {
    const styles = useStyles();
    const {router} = useDependencies();
    const hasUnseenSubmission = useAppSelector(state => selectUnseenSubmissions(state, group.id).length > 0);
    const cookTime = useCookTime(group.id);
    return (
        <Touchable onPress={() => router.push({name: 'Groups/Detail', groupId: group.id})}>
            <Card hasPadding={false}>
                <DishStrip groupId={group.id} />
                <View style={styles.labels}>
                    <View style={styles.row}>
                        <Text
                            variant="heading"
                            role={undefined}
                            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
                            style={styles.rowText}>
                            {group.name}
                        </Text>
                        {hasUnseenSubmission && (
                            <View style={styles.badge}>
                                <Text
                                    variant="captionBold"
                                    color="onPrimary"
                                    maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
                                    New
                                </Text>
                            </View>
                        )}
                    </View>
                    <CookedCount group={group} />
                    {cookTime !== null && (
                        <View style={styles.row}>
                            <Icon name="calendar-days" size={14} color="primary" />
                            <Text variant="captionBold" color="primary" style={styles.rowText}>
                                {cookTime.text}
                            </Text>
                        </View>
                    )}
                </View>
            </Card>
        </Touchable>
    );
}

const useStyles = makeStyles(({colors}) => ({
    labels: {gap: 2, paddingHorizontal: 16, paddingVertical: 12},
    row: {flexDirection: 'row', alignItems: 'center', gap: 6},
    rowText: {flex: 1},
    badge: {paddingHorizontal: 10, paddingVertical: 3, borderRadius: 16, backgroundColor: colors.primary},
}));
