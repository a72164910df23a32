import {type ReactElement, useState} from 'react';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/ListCard';
import {OptionRow} from '../../components/OptionRow';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {MAX_REPORT_REASON_LENGTH, reportReasonSchema} from '../../entities/report';
import {getValidationMessage} from '../../entities/text';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useAppDispatch} from '../../hooks/useStore';
import {useTextDraft} from '../../hooks/useTextDraft';
import {writeEnqueued} from '../../store/writeQueue/writeQueueSlice';

interface Props {
    submissionId: string;
}

const OTHER_REASON = 'Something else';
const REASONS = [
    'Spam or an ad',
    'Harassment or hate',
    'Sexual or violent content',
    'Unsafe advice',
    "Someone else's photo",
    OTHER_REASON,
];

export function ReportScreen({submissionId}: Props): ReactElement {
    const dispatch = useAppDispatch();
    const closeScreen = useCloseScreen();
    const [text, setText] = useTextDraft(`report/${submissionId}`);
    const [selectedReason, setSelectedReason] = useState(text === '' ? null : OTHER_REASON);
    const [isSubmitted, setIsSubmitted] = useState(false);
    const reason = selectedReason === OTHER_REASON ? text : selectedReason;
    const errorMessage = getValidationMessage(reportReasonSchema, reason);

    function sendReport(): void {
        setIsSubmitted(true);
        if (errorMessage === null) {
            dispatch(
                writeEnqueued({
                    kind: 'report',
                    report: {submission_id: submissionId, reason: reportReasonSchema.parse(reason)},
                }),
            );
            setText('');
            closeScreen();
        }
    }

    return (
        <ScrollScreen footer={<Button label="Send report" isDisabled={selectedReason === null} onPress={sendReport} />}>
            <Text variant="title">What's wrong with it?</Text>
            <Text color="mutedText">
                The post disappears for you at once. We won't tell its author who reported it.
            </Text>
            <ListCard>
                {REASONS.map(title => (
                    <OptionRow
                        key={title}
                        role="radio"
                        title={title}
                        isChecked={title === selectedReason}
                        onPress={() => setSelectedReason(title)}
                    />
                ))}
            </ListCard>
            {selectedReason === OTHER_REASON && (
                <TextField
                    label="Tell us more"
                    autoFocus
                    multiline
                    lengthLimit={MAX_REPORT_REASON_LENGTH}
                    errorMessage={isSubmitted ? errorMessage : null}
                    value={text}
                    onChangeText={setText}
                />
            )}
        </ScrollScreen>
    );
}
