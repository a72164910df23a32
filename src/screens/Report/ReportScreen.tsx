import {type ReactElement, useRef, useState} from 'react';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/ListCard';
import {OptionRow} from '../../components/OptionRow';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {type Author} from '../../entities/profile';
import {describeTarget, MAX_REPORT_REASON_LENGTH, reportReasonSchema, type ReportTarget} from '../../entities/report';
import {getValidationMessage} from '../../entities/text';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppDispatch} from '../../hooks/useStore';
import {useTextDraft} from '../../hooks/useTextDraft';
import {useTopBar} from '../../hooks/useTopBar';
import {writeEnqueued} from '../../store/writeQueue/writeQueueSlice';
import {getReportText} from './reportText';

interface Props {
    target: ReportTarget;
    /** The author of `target`, or the reported user. */
    author: Author;
}

const OTHER_REASON = 'Something else';

export function ReportScreen({target, author}: Props): ReactElement {
    const dispatch = useAppDispatch();
    const closeScreen = useCloseScreen();
    const {dialogs} = useDependencies();
    const {kind, key} = describeTarget(target);
    const {title, question, explanation, reasons, acknowledgement} = getReportText(kind, author.display_name);
    const [text, setText] = useTextDraft(`report/${key}`);
    const [selectedReason, setSelectedReason] = useState(text === '' ? null : OTHER_REASON);
    const [isSubmitted, setIsSubmitted] = useState(false);
    const isSentRef = useRef(false);
    const reason = selectedReason === OTHER_REASON ? text : selectedReason;
    const errorMessage = getValidationMessage(reportReasonSchema, reason);

    useTopBar({title});

    function sendReport(): void {
        setIsSubmitted(true);
        if (errorMessage !== null || isSentRef.current) {
            return;
        }
        isSentRef.current = true;
        const report = {...target, author_id: author.user_id, reason: reportReasonSchema.parse(reason)};
        dispatch(writeEnqueued({kind: 'report', report}));
        if (kind === 'user') {
            dispatch(writeEnqueued({kind: 'block', user: author, is_blocked: true}));
        }
        setText('');
        closeScreen();
        if (acknowledgement !== null) {
            dialogs.showMessage({title: 'Thanks for telling us', message: acknowledgement});
        }
    }

    return (
        <ScrollScreen footer={<Button label="Send report" isDisabled={selectedReason === null} onPress={sendReport} />}>
            <Text variant="title">{question}</Text>
            <Text color="mutedText">{explanation}</Text>
            <ListCard>
                {[...reasons, OTHER_REASON].map(option => (
                    <OptionRow
                        key={option}
                        role="radio"
                        title={option}
                        isChecked={option === selectedReason}
                        onPress={() => setSelectedReason(option)}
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
