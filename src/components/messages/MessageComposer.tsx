import {type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {type z} from 'zod';
import {type UsageKind} from '../../entities/dailyLimit';
import {getValidationMessage, normalizeText} from '../../entities/text';
import {useDailyLimitMessage} from '../../hooks/useDailyLimitMessage';
import {useTextDraft} from '../../hooks/useTextDraft';
import {IconButton} from '../IconButton';
import {TextField} from '../TextField';

interface Props {
    /** Also the placeholder: "Add a comment". */
    label: string;
    /** The send button's label for screen readers: "Send comment". */
    sendLabel: string;
    /** The key of the text draft. Only this component reads the draft, so a keystroke renders nothing else. */
    draftKey: string;
    /** Says who can read the message. */
    hint?: string;
    /** Called with the normalized text, after the field has been cleared. */
    onSend: (body: string) => void;
    bodySchema: z.ZodString;
    lengthLimit: number;
    usageKind: UsageKind;
}

/** The counter shows from this fraction of `lengthLimit`. */
const COUNTER_THRESHOLD = 0.8;

/** The field and the send button for a comment or a step note. */
export function MessageComposer({
    label,
    sendLabel,
    hint,
    draftKey,
    onSend,
    bodySchema,
    lengthLimit,
    usageKind,
}: Props): ReactElement {
    const [text, setText] = useTextDraft(draftKey);
    const body = normalizeText(text);
    const validationMessage = useDailyLimitMessage(usageKind) ?? getValidationMessage(bodySchema, text);

    function sendMessage(): void {
        setText('');
        onSend(body);
    }

    return (
        <TextField
            label={label}
            hint={hint}
            isLabelHidden
            placeholder={label}
            multiline
            value={text}
            onChangeText={setText}
            errorMessage={body === '' ? null : validationMessage}
            lengthLimit={body.length >= COUNTER_THRESHOLD * lengthLimit ? lengthLimit : undefined}
            style={styles.input}
            trailing={
                <IconButton
                    icon="paper-plane"
                    label={sendLabel}
                    color="primary"
                    isDisabled={validationMessage !== null}
                    onPress={sendMessage}
                />
            }
        />
    );
}

const styles = StyleSheet.create({
    input: {maxHeight: 116},
});
