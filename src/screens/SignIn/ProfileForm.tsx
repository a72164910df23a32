import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ErrorMessage} from '../../components/ErrorMessage';
import {InviteCodeField} from '../../components/groups/InviteCodeField';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {UnitsToggle} from '../../components/UnitsToggle';
import {SUSPENDED_IDENTITY_REASON} from '../../entities/account';
import {INVITE_CODE_RULE_MESSAGE, parseInviteCode} from '../../entities/inviteCode';
import {displayNameSchema, MAX_DISPLAY_NAME_LENGTH, type Units} from '../../entities/profile';
import {getValidationMessage} from '../../entities/text';
import {getUtcOffsetMinutes} from '../../entities/time';
import {useDependencies} from '../../hooks/useDependencies';
import {useCreateProfileMutation} from '../../store/user/userApi';
import {InvitationNotice} from './InvitationNotice';
import {useIsInvitationPending} from './useIsInvitationPending';

export function ProfileForm(): ReactElement {
    const {config, firebase, router, signOut} = useDependencies();
    const [displayName, setDisplayName] = useState(firebase.auth.currentUser?.displayName ?? '');
    const [units, setUnits] = useState<Units>('metric');
    const [codeText, setCodeText] = useState('');
    const isInvitationPending = useIsInvitationPending();
    const [isSubmitted, setIsSubmitted] = useState(false);
    const [createProfile, {error, isLoading}] = useCreateProfileMutation();
    const nameErrorMessage = getValidationMessage(displayNameSchema, displayName);
    const hasCodeText = !isInvitationPending && codeText.trim() !== '';
    const inviteCode = hasCodeText ? parseInviteCode(codeText) : null;
    const codeErrorMessage = hasCodeText && inviteCode === null ? INVITE_CODE_RULE_MESSAGE : null;

    function submitForm(): void {
        setIsSubmitted(true);
        if (nameErrorMessage === null && codeErrorMessage === null) {
            if (inviteCode !== null) {
                router.push({name: 'Groups/Invitation', inviteCode});
            }
            createProfile({display_name: displayName, units, utc_offset_minutes: getUtcOffsetMinutes(Date.now())});
        }
    }

    const isSuspended = error !== undefined && 'details' in error && error.details === SUSPENDED_IDENTITY_REASON;
    const failureMessage = isSuspended
        ? `This Google account is suspended from Sautéday. If that's a mistake, write to ${config.contactEmail}.`
        : "We couldn't save that. Check your connection and try again.";
    const footer = (
        <>
            {error !== undefined && <ErrorMessage text={failureMessage} />}
            <Button label="Let's cook" isLoading={isLoading} onPress={submitForm} />
        </>
    );

    return (
        <ScrollScreen footer={footer}>
            <View style={styles.group}>
                <Text variant="title">Before we start</Text>
                <Text color="mutedText">You can change your name and units later in Settings.</Text>
            </View>
            <View style={styles.group}>
                <TextField
                    label="Your name"
                    hint="Other cooks see this"
                    errorMessage={isSubmitted ? nameErrorMessage : null}
                    lengthLimit={MAX_DISPLAY_NAME_LENGTH}
                    autoCapitalize="words"
                    autoComplete="name"
                    returnKeyType="done"
                    value={displayName}
                    onChangeText={setDisplayName}
                />
            </View>
            <View style={styles.group}>
                <Text variant="bodyBold">How do you measure?</Text>
                <UnitsToggle units={units} onChange={setUnits} />
                <Text variant="caption" color="mutedText">
                    {units === 'metric' ? 'Grams and millilitres' : 'Ounces, pounds and cups'}
                </Text>
            </View>
            <View style={styles.group}>
                {isInvitationPending ? (
                    <InvitationNotice text="Your invitation opens next." />
                ) : (
                    <InviteCodeField
                        label="Have an invite code?"
                        hint="Optional, to join a friend's group"
                        errorMessage={isSubmitted ? codeErrorMessage : null}
                        returnKeyType="done"
                        value={codeText}
                        onChangeText={setCodeText}
                    />
                )}
            </View>
            <Button label="Use another account" variant="text" onPress={signOut} style={styles.signOutButton} />
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    group: {gap: 8, marginTop: 12},
    signOutButton: {marginTop: 'auto'},
});
