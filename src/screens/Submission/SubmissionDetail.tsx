import {type ReactElement, useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {type KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';
import {v4 as generateUuid} from 'uuid';
import {Button} from '../../components/Button';
import {MessageComposer} from '../../components/messages/MessageComposer';
import {ScrollScreen} from '../../components/ScrollScreen';
import {HiddenNotice} from '../../components/submissions/HiddenNotice';
import {ReactionBar} from '../../components/submissions/ReactionBar';
import {SubmissionAuthor} from '../../components/submissions/SubmissionAuthor';
import {TagLinks} from '../../components/submissions/TagLinks';
import {Text} from '../../components/Text';
import {formatCommentAudience} from '../../entities/audience';
import {commentBodySchema, getCommentAudienceIds, MAX_COMMENT_LENGTH} from '../../entities/comment';
import {type Submission} from '../../entities/submission';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectGroups} from '../../store/groups/groupsSlice';
import {markSubmissionSeen} from '../../store/groups/groupThunks';
import {selectReader} from '../../store/user/userSlice';
import {writeEnqueued} from '../../store/writeQueue/writeQueueSlice';
import {CommentSection} from './CommentSection';
import {PhotoPager} from './PhotoPager';
import {UnsentEdit} from './UnsentEdit';

interface Props {
    submission: Submission;
}

export function SubmissionDetail({submission}: Props): ReactElement {
    const dispatch = useAppDispatch();
    const {router} = useDependencies();
    const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
    const draftKey = `comment/${submission.id}`;
    const {id, audience_ids, challenge_id, photos, reflection} = submission;
    const reader = useAppSelector(selectReader);
    const commentAudienceIds = getCommentAudienceIds(audience_ids, reader?.group_ids ?? []);
    const groups = useAppSelector(selectGroups);
    const wasShared = submission.shared_at !== null;
    useEffect(() => dispatch(markSubmissionSeen(id)), [dispatch, id]);

    function addComment(body: string): void {
        const comment = {id: generateUuid(), body, audience_ids: commentAudienceIds, created_at: Date.now()};
        dispatch(writeEnqueued({kind: 'comment', submission_id: id, comment}));
        requestAnimationFrame(() => scrollViewRef.current?.scrollToEnd());
    }

    const header = (
        <>
            <SubmissionAuthor submission={submission} />
            {photos.length > 0 && <PhotoPager photos={photos} />}
        </>
    );
    const composer = (
        <MessageComposer
            label="Add a comment"
            sendLabel="Send comment"
            hint={formatCommentAudience(commentAudienceIds, groups)}
            draftKey={draftKey}
            onSend={addComment}
            bodySchema={commentBodySchema}
            lengthLimit={MAX_COMMENT_LENGTH}
            usageKind="comment"
        />
    );
    const shareButton = !submission.hidden && (
        <Button
            label="Share this dish"
            onPress={() => router.push({name: 'Submit/Edit', submissionId: id, isSharing: true})}
        />
    );

    return (
        <ScrollScreen ref={scrollViewRef} header={header} footer={audience_ids.length > 0 ? composer : shareButton}>
            <HiddenNotice submissionId={id} />
            <UnsentEdit submissionId={id} />
            <View>
                <Text variant="title">{submission.challenge_title}</Text>
                {reflection !== '' && (
                    <Text selectable style={styles.reflection}>
                        {reflection}
                    </Text>
                )}
                {submission.edited_at !== null && (
                    <Text variant="caption" color="mutedText">
                        Edited
                    </Text>
                )}
                <TagLinks tags={submission.tags} />
                {wasShared && <ReactionBar submission={submission} />}
            </View>
            <Button
                label="Cook this"
                icon="utensils"
                variant="secondary"
                onPress={() => router.push({name: 'Recipe/Detail', challengeId: challenge_id})}
            />
            {wasShared && <CommentSection submission={submission} draftKey={draftKey} />}
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    reflection: {marginTop: 4},
});
