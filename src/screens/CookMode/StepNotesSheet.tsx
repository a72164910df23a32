import {type ReactElement, useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {v4 as generateUuid} from 'uuid';
import {MessageComposer} from '../../components/messages/MessageComposer';
import {MessagePagingStatus} from '../../components/messages/MessagePagingStatus';
import {MessageRow} from '../../components/messages/MessageRow';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {getStepKey, MAX_STEP_NOTE_LENGTH, stepNoteBodySchema, type StepReference} from '../../entities/stepNote';
import {useAppDispatch} from '../../hooks/useStore';
import {writeEnqueued} from '../../store/writeQueue/writeQueueSlice';
import {type StepNoteList} from './useStepNotes';

interface Props {
    cookId: string;
    step: StepReference;
    stepIndex: number;
    list: StepNoteList;
    onClose: () => void;
}

export function StepNotesSheet({cookId, step, stepIndex, list, onClose}: Props): ReactElement {
    const dispatch = useAppDispatch();
    const scrollViewRef = useRef<ScrollView>(null);
    const draftKey = `step_note/${getStepKey(step)}`;

    function addNote(body: string): void {
        const note = {id: generateUuid(), cook_id: cookId, step_id: step.stepId, body, created_at: Date.now()};
        dispatch(writeEnqueued({kind: 'step_note', challenge_id: step.challengeId, note}));
        scrollViewRef.current?.scrollTo({y: 0, animated: false});
    }

    return (
        <Sheet title={`Notes on step ${stepIndex + 1}`} onClose={onClose}>
            <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.notes}>
                {list.items.map(item => (
                    <MessageRow
                        key={item.message.id}
                        item={item}
                        noun="note"
                        reportTarget={{challenge_id: step.challengeId, note_id: item.message.id}}
                        deletion={{kind: 'step_note_deletion', challenge_id: step.challengeId, note: item.message}}
                        draftKey={draftKey}
                    />
                ))}
                {list.totalCount === 0 && (
                    <Text color="mutedText">No notes yet. Found a trick or a trap? Leave it for the next cook.</Text>
                )}
                <MessagePagingStatus pluralNoun="notes" query={list.query} />
            </ScrollView>
            <MessageComposer
                label="Add a note"
                sendLabel="Send note"
                hint="Everyone can read this"
                draftKey={draftKey}
                onSend={addNote}
                bodySchema={stepNoteBodySchema}
                lengthLimit={MAX_STEP_NOTE_LENGTH}
                usageKind="step_note"
            />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    notes: {gap: 16, paddingVertical: 4},
});
