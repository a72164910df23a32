import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatAudience, PUBLIC_AUDIENCE_ID} from '../../entities/audience';
import {type Submission} from '../../entities/submission';
import {useOpenProfile} from '../../hooks/useOpenProfile';
import {useRelativeTime} from '../../hooks/useRelativeTime';
import {useAppSelector} from '../../hooks/useStore';
import {selectGroups} from '../../store/groups/groupsSlice';
import {Avatar} from '../Avatar';
import {IconLabel} from '../IconLabel';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

interface Props {
    submission: Submission;
}

/** The author, the audience and the age. It opens the author's profile. */
export function SubmissionAuthor({submission}: Props): ReactElement {
    const openProfile = useOpenProfile();
    const audience = useAppSelector(state => formatAudience(submission, selectGroups(state)));
    const isPublic = submission.audience_ids.includes(PUBLIC_AUDIENCE_ID);
    const age = useRelativeTime(submission.created_at);

    return (
        <Touchable role="link" onPress={() => openProfile(submission.user_id)} style={styles.row}>
            <Avatar person={submission} />
            <View style={styles.labels}>
                <Text variant="bodyBold">{submission.display_name}</Text>
                <IconLabel
                    icon={isPublic ? 'earth-americas' : 'lock'}
                    color="mutedText"
                    text={`${audience} · ${age}`}
                />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16, paddingVertical: 12},
    labels: {flex: 1},
});
