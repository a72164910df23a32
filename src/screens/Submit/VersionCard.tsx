import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {Card} from '../../components/Card';
import {type IconName} from '../../components/Icon';
import {OptionRow} from '../../components/OptionRow';
import {DishPicture} from '../../components/submissions/DishPicture';
import {Text} from '../../components/Text';
import {formatVisibility, type Visibility} from '../../entities/audience';
import {type Draft} from '../../entities/draft';
import {type Group} from '../../entities/group';
import {formatTags} from '../../entities/tag';
import {useAppSelector} from '../../hooks/useStore';
import {selectGroups} from '../../store/groups/groupsSlice';
import {selectIsSubmissionHidden} from '../../store/submissions/submissionSelectors';

interface Props {
    title: string;
    /** Null stands for a deleted submission. */
    version: Draft | null;
    isChecked: boolean;
    onPress: () => void;
}

const AUDIENCE_ICONS: Record<Visibility, IconName> = {public: 'earth-americas', groups: 'user-group', private: 'lock'};

/** Names every group, because two versions may differ in only one. */
function describeAudience({visibility, group_ids}: Draft, groups: Group[], hidden: boolean): string {
    const groupNames = groups.filter(({id}) => group_ids.includes(id)).map(({name}) => name);
    if (visibility === null || (visibility === 'groups' && !hidden)) {
        return groupNames.length === 0 ? 'No audience chosen yet' : `Visible to: ${groupNames.join(', ')}`;
    }
    return formatVisibility({visibility, group_ids, hidden}, groups);
}

/** One side of a conflict: its audience, photos, words and tags. */
export function VersionCard({title, version, isChecked, onPress}: Props): ReactElement {
    const styles = useStyles();
    const isHidden = useAppSelector(state => version !== null && selectIsSubmissionHidden(state, version.cook_id));
    const groups = useAppSelector(selectGroups);

    return (
        <Card hasPadding={false} style={isChecked && styles.checkedCard}>
            <OptionRow
                role="radio"
                icon={version === null ? 'trash' : AUDIENCE_ICONS[version.visibility ?? 'private']}
                title={title}
                subtitle={version === null ? 'The cook still counts' : describeAudience(version, groups, isHidden)}
                isChecked={isChecked}
                onPress={onPress}
            />
            {version !== null && (
                <Pressable accessible={false} onPress={onPress} style={styles.content}>
                    {version.photos.length > 0 && (
                        <View style={styles.photos}>
                            {version.photos.map(photo => (
                                <View key={photo.object_key} style={styles.cell}>
                                    <DishPicture
                                        challengeId={version.challenge_id}
                                        photo={photo}
                                        style={styles.picture}
                                    />
                                </View>
                            ))}
                        </View>
                    )}
                    <Text color={version.reflection === '' ? 'mutedText' : 'text'}>
                        {version.reflection || 'No words yet'}
                    </Text>
                    {version.tag_input.tags.length > 0 && (
                        <Text variant="captionBold" color="mutedText">
                            {formatTags(version.tag_input.tags)}
                        </Text>
                    )}
                </Pressable>
            )}
        </Card>
    );
}

const useStyles = makeStyles(({colors}) => ({
    checkedCard: {borderColor: colors.primary},
    content: {gap: 8, paddingHorizontal: 16, paddingBottom: 16},
    photos: {flexDirection: 'row', marginHorizontal: -3},
    cell: {width: '25%', paddingHorizontal: 3},
    picture: {aspectRatio: 1, borderRadius: 10},
}));
