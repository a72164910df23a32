import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {ErrorMessage} from '../../components/ErrorMessage';
import {InviteCodeField} from '../../components/groups/InviteCodeField';
import {ScrollScreen} from '../../components/ScrollScreen';
import {INVITE_CODE_RULE_MESSAGE, parseInviteCode} from '../../entities/inviteCode';
import {useDependencies} from '../../hooks/useDependencies';
import {useJoinGroup} from './useJoinGroup';

export function JoinGroupScreen(): ReactElement {
    const {router} = useDependencies();
    const [codeText, setCodeText] = useState('');
    const [errorMessage, setErrorMessage] = useState<string | null>(null);
    const {isPending, joinGroup} = useJoinGroup(setErrorMessage);

    function handleTextChange(text: string): void {
        setCodeText(text);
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

    // On a small screen with large text, only the footer is sure to be in view above the keyboard.
    const footer = (
        <>
            {errorMessage !== null && <ErrorMessage text={errorMessage} />}
            <Button label="Join group" isLoading={isPending} onPress={submitCode} />
        </>
    );

    return (
        <ScrollScreen footer={footer}>
            <InviteCodeField
                label="Invite code"
                hint="Type the code from the group's owner, or paste the whole invitation"
                autoFocus
                returnKeyType="go"
                maxFontSizeMultiplier={1.3}
                value={codeText}
                onChangeText={handleTextChange}
                onSubmitEditing={submitCode}
                style={styles.input}
            />
            <Button label="No code? Find a group" variant="text" onPress={() => router.push({name: 'Groups/Search'})} />
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    input: {fontSize: 26, fontWeight: '600', letterSpacing: 3},
});
