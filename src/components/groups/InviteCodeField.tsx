import {type ComponentProps, type ReactElement} from 'react';
import {formatInviteCode, INVITE_CODE_LENGTH, parseInviteCode} from '../../entities/inviteCode';
import {TextField} from '../TextField';

interface Props extends ComponentProps<typeof TextField> {
    onChangeText: (text: string) => void;
}

/** Reduces pasted text to its code. Typed text is left as it is, so that the cursor never jumps. */
export function InviteCodeField({onChangeText, ...fieldProps}: Props): ReactElement {
    function handleTextChange(text: string): void {
        const isPasted = text.length - fieldProps.value.length >= INVITE_CODE_LENGTH;
        const pastedCode = isPasted ? parseInviteCode(text) : null;
        onChangeText(pastedCode === null ? text : formatInviteCode(pastedCode));
    }

    return (
        <TextField
            placeholder="ABCD 2345"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            onChangeText={handleTextChange}
            {...fieldProps}
        />
    );
}
