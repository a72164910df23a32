import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {useBlockTaps} from '../../components/TapGuard';
import {Text} from '../../components/Text';
import {MAX_FOLLOWED_TAG_COUNT} from '../../entities/profile';
import {useDependencies} from '../../hooks/useDependencies';
import {useProfile} from '../../hooks/useProfile';
import {useAppDispatch} from '../../hooks/useStore';
import {changeFollowedTags} from '../../store/user/userSlice';

interface Props {
    tag: string;
}

export function TagHeader({tag}: Props): ReactElement {
    const dispatch = useAppDispatch();
    const blockTaps = useBlockTaps();
    const {dialogs, router} = useDependencies();
    const [{followed_tags}] = useProfile();
    const isFollowed = followed_tags.includes(tag);

    function toggleTag(): void {
        const tags = isFollowed ? followed_tags.filter(otherTag => otherTag !== tag) : [...followed_tags, tag];
        blockTaps();
        if (!isFollowed && tags.length > MAX_FOLLOWED_TAG_COUNT) {
            dialogs.showMessage({
                title: `You can follow up to ${MAX_FOLLOWED_TAG_COUNT} tags`,
                message: 'Remove one with Edit tags on your profile.',
            });
        } else {
            dispatch(changeFollowedTags(tags));
        }
    }

    return (
        <View style={styles.header}>
            <ButtonRow>
                <Button
                    label={isFollowed ? 'Following' : 'Follow'}
                    accessibilityLabel={`${isFollowed ? 'Stop following' : 'Follow'} #${tag}`}
                    icon={isFollowed ? 'check' : 'plus'}
                    variant={isFollowed ? 'secondary' : 'primary'}
                    onPress={toggleTag}
                />
                <Button
                    label="People"
                    accessibilityLabel={`People who follow #${tag}`}
                    icon="user-group"
                    variant="secondary"
                    onPress={() => router.push({name: 'Profile/PeopleSearch', tag})}
                />
            </ButtonRow>
            <Text variant="caption" color="mutedText">
                The tags you follow are public.
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    header: {gap: 8},
});
