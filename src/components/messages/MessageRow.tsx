import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useOpenProfile} from '../../hooks/useOpenProfile';
import {useRelativeTime} from '../../hooks/useRelativeTime';
import {useAppDispatch} from '../../hooks/useStore';
import {isSameJson} from '../../store/observers';
import {textDraftAppended} from '../../store/textDrafts/textDraftsSlice';
import {type Write} from '../../store/writeQueue/write';
import {describeRefusal} from '../../store/writeQueue/writeDescriptions';
import {writeDiscarded, writeEnqueued, writeRetried} from '../../store/writeQueue/writeQueueSlice';
import {Avatar} from '../Avatar';
import {Button} from '../Button';
import {IconLabel} from '../IconLabel';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {type MessageActionProps, MessageActions} from './MessageActions';

interface Props extends MessageActionProps {
    /** The write that deletes the message. It is needed for a queued one too, whose reply may have been lost. */
    deletion: Write;
    /** The text draft to which Edit returns the text of a refused message. */
    draftKey: string;
}

/** These extend the avatar and the name to the minimum touch size. */
const AVATAR_HIT_SLOP = 4;
const NAME_HIT_SLOP = 12;

const HIDDEN_TEXTS = {
    blocked: 'Hidden only for you, because you blocked them.',
    reported: 'Hidden only for you, because you reported it.',
};

function MessageRowContent({item, deletion, draftKey, ...actionProps}: Props): ReactElement {
    const {message, job, hiddenReason} = item;
    const dispatch = useAppDispatch();
    const openProfile = useOpenProfile();
    const age = useRelativeTime(message.created_at);
    const refusal = job?.error && describeRefusal(job.write, job.error);

    function openAuthor(): void {
        openProfile(message.user_id);
    }

    function deleteMessage(): void {
        if (job !== undefined) {
            dispatch(writeDiscarded(job));
        }
        dispatch(writeEnqueued(deletion));
    }

    function editMessage(): void {
        dispatch(textDraftAppended({key: draftKey, text: message.body}));
        deleteMessage();
    }

    return (
        <View style={styles.row}>
            <Touchable role="none" accessible={false} tabIndex={-1} hitSlop={AVATAR_HIT_SLOP} onPress={openAuthor}>
                <Avatar person={message} />
            </Touchable>
            <View style={styles.content}>
                <View style={styles.line}>
                    <Touchable role="link" hitSlop={NAME_HIT_SLOP} onPress={openAuthor} style={styles.name}>
                        <Text variant="captionBold">{message.display_name}</Text>
                    </Touchable>
                    {job === undefined && (
                        <Text variant="caption" color="mutedText">
                            {age}
                        </Text>
                    )}
                    {job?.error === null && (
                        <IconLabel icon="cloud-arrow-up" text="Waiting to upload" color="mutedText" />
                    )}
                    {job?.error && <IconLabel icon="triangle-exclamation" text="Not sent" color="primary" />}
                </View>
                {hiddenReason === undefined ? (
                    <Text selectable>{message.body}</Text>
                ) : (
                    <Text variant="caption" color="mutedText">
                        {HIDDEN_TEXTS[hiddenReason]}
                    </Text>
                )}
                {refusal && (
                    <Text variant="caption" color="mutedText">
                        {refusal.reason}
                    </Text>
                )}
                {refusal && (
                    <View style={[styles.line, styles.actions]}>
                        {refusal.canRetry && (
                            <Button label="Retry" variant="text" onPress={() => dispatch(writeRetried(job.id))} />
                        )}
                        <Button label="Edit" variant="text" onPress={editMessage} />
                    </View>
                )}
            </View>
            <View style={styles.trailing}>
                <MessageActions item={item} {...actionProps} onDelete={deleteMessage} />
            </View>
        </View>
    );
}

/** A list builds its rows' props anew, so they are compared by value. A new message then renders only its own row. */
export const MessageRow = memo(MessageRowContent, isSameJson);

// The negative margins cancel the buttons' padding, so that their content lines up with the text.
const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'flex-start', gap: 12},
    content: {flex: 1},
    line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
    name: {flexShrink: 1},
    actions: {marginLeft: -8},
    trailing: {marginLeft: -12, marginVertical: -4},
});
