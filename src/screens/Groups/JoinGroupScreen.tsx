import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {
    formatInviteCode,
    INVITE_CODE_LENGTH,
    INVITE_CODE_RULE_MESSAGE,
    parseInviteCode,
} from '../../entities/inviteCode';
import {useJoinGroup} from './useJoinGroup';

export function JoinGroupScreen(): ReactElement {
    const [codeText, setCodeText] = useState('');
    const [errorMessage, setErrorMessage] = useState<string | null>(null);
    const {isPending, joinGroup} = useJoinGroup(setErrorMessage);

    /** Reduces pasted text to its code. Typed text is left as it is, so that the cursor never jumps. */
    function handleTextChange(text: string): void {
        const isPasted = text.length - codeText.length >= INVITE_CODE_LENGTH;
        const pastedCode = isPasted ? parseInviteCode(text) : null;
        setCodeText(pastedCode === null ? text : formatInviteCode(pastedCode));
        setErrorMessage(null);
    }

    function submitCode(): void {
        const inviteCode = parseInviteCode(codeText);
        if (inviteCode === null) {
            setErrorMessage(INVITE_CODE_RULE_MESSAGE);
        } else {
            joinGroup(inviteCode);
        }
    }

    return (
        <ScrollScreen footer={<Button label="Join group" isLoading={isPending} onPress={submitCode} />}>
            <Text variant="title">Pull up a chair</Text>
            <Text color="mutedText">Groups are private, so you need a code from the owner.</Text>
            <TextField
                label="Invite code"
                hint="Type the code, or paste the whole invitation"
                errorMessage={errorMessage}
                placeholder="ABCD 2345"
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                autoFocus
                returnKeyType="go"
                maxFontSizeMultiplier={1.3}
                value={codeText}
                onChangeText={handleTextChange}
                onSubmitEditing={submitCode}
                style={styles.input}
            />
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    input: {fontSize: 26, fontWeight: '600', letterSpacing: 3},
});
