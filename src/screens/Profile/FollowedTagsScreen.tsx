import {type ReactElement, useState} from 'react';
import {Button} from '../../components/Button';
import {ScrollScreen} from '../../components/ScrollScreen';
import {TagField} from '../../components/TagField';
import {Text} from '../../components/Text';
import {MAX_FOLLOWED_TAG_COUNT} from '../../entities/profile';
import {commitTagInput, type TagInput} from '../../entities/tagInput';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useProfile} from '../../hooks/useProfile';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useTextDraft} from '../../hooks/useTextDraft';
import {selectSuggestedTags} from '../../store/challenges/challengeSelectors';
import {changeFollowedTags} from '../../store/user/userSlice';

/** Each change is saved at once, so leaving with Back loses nothing. */
export function FollowedTagsScreen(): ReactElement {
    const closeScreen = useCloseScreen();
    const dispatch = useAppDispatch();
    const [profile] = useProfile();
    const suggestedTags = useAppSelector(selectSuggestedTags);
    const [typedText, setTypedText] = useTextDraft('followed_tag');
    const tagInput = {tags: profile.followed_tags, text: typedText};
    const [isSubmitted, setIsSubmitted] = useState(false);

    function saveInput({tags, text}: TagInput): void {
        setTypedText(text);
        dispatch(changeFollowedTags(tags));
    }

    function submitForm(): void {
        const {input, errorMessage} = commitTagInput(tagInput, MAX_FOLLOWED_TAG_COUNT);
        setIsSubmitted(true);
        saveInput(input);
        if (errorMessage === null) {
            closeScreen();
        }
    }

    return (
        <ScrollScreen footer={<Button label="Done" onPress={submitForm} />}>
            <Text variant="title">What do you love to cook?</Text>
            <TagField
                label="Tags you follow"
                hint="These are public: they show on your profile, and anyone can find you by them."
                value={tagInput}
                onChange={saveInput}
                maxTagCount={MAX_FOLLOWED_TAG_COUNT}
                suggestedTags={suggestedTags}
                isSubmitted={isSubmitted}
            />
        </ScrollScreen>
    );
}
