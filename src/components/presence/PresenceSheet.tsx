import {type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {type PresenceSummary} from '../../entities/presence';
import {useOfflineCause} from '../../hooks/useOfflineCause';
import {useOpenProfile} from '../../hooks/useOpenProfile';
import {useProfile} from '../../hooks/useProfile';
import {SCREEN_MARGIN} from '../../styles/metrics';
import {Avatar} from '../Avatar';
import {IconLabel} from '../IconLabel';
import {IconTile} from '../IconTile';
import {ListRow} from '../ListRow';
import {Sheet} from '../Sheet';

interface Props {
    /** Undefined while no listener keeps it current. */
    summary: PresenceSummary | undefined;
    /** The viewer's step, in Cook Mode. */
    stepIndex?: number;

    onClose: () => void;
}

/** Lists the people of an avatar stack, whose overlapping avatars are too small to be buttons themselves. */
export function PresenceSheet({summary, stepIndex, onClose}: Props): ReactElement {
    const [profile] = useProfile();
    const openProfile = useOpenProfile();
    const offlineCause = useOfflineCause();
    const fallbackTitle =
        offlineCause === null ? 'Looking for other cooks…' : `${offlineCause.remedy} to see who's cooking`;
    const groupIcon = <IconTile icon="user-group" />;
    return (
        <Sheet title="Cooking now" onClose={onClose}>
            {!profile.is_presence_visible && (
                <IconLabel icon="eye-slash" color="mutedText" text="You're hidden. You can change that in Settings." />
            )}
            <ScrollView style={styles.list}>
                {summary?.people.map(person => (
                    <ListRow
                        key={person.user_id}
                        title={person.display_name}
                        subtitle={person.step === stepIndex ? 'On this step with you' : `On step ${person.step + 1}`}
                        leading={<Avatar person={person} size={40} />}
                        onPress={() => openProfile(person.user_id)}
                    />
                ))}
                {summary !== undefined && summary.unlistedCount > 0 && (
                    <ListRow title={`+${summary.unlistedCount} more`} leading={groupIcon} />
                )}
                {summary?.totalCount === 0 && <ListRow title="Nobody else is cooking now" leading={groupIcon} />}
                {summary === undefined && <ListRow title={fallbackTitle} leading={groupIcon} />}
            </ScrollView>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    // The rows have their own horizontal padding.
    list: {marginHorizontal: -SCREEN_MARGIN},
});
