import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ErrorMessage} from '../../components/ErrorMessage';
import {PlateIllustration} from '../../components/PlateIllustration';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Text} from '../../components/Text';
import {type GroupPreview} from '../../entities/groupJoin';
import {formatCount} from '../../entities/text';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useJoinGroup} from './useJoinGroup';

interface Props {
    inviteCode: string;
    preview: GroupPreview;
    /** Why the user cannot join, or null when they can. */
    refusalMessage: string | null;
}

export function InvitationPreview({inviteCode, preview, refusalMessage}: Props): ReactElement {
    const closeScreen = useCloseScreen();
    const [joinErrorMessage, setJoinErrorMessage] = useState<string | null>(null);
    const {isPending, joinGroup} = useJoinGroup(setJoinErrorMessage);
    const errorMessage = refusalMessage ?? joinErrorMessage;

    const footer = (
        <>
            {errorMessage !== null && <ErrorMessage text={errorMessage} />}
            <Button
                label="Join group"
                isDisabled={refusalMessage !== null}
                isLoading={isPending}
                onPress={() => joinGroup(inviteCode)}
            />
            <Button label="Not now" variant="text" onPress={closeScreen} />
        </>
    );

    return (
        <ScrollScreen footer={footer}>
            <View style={styles.content}>
                <PlateIllustration icon="envelope-open-text" />
                <Text color="mutedText" style={styles.text}>
                    You're invited to cook with
                </Text>
                <Text variant="title" style={styles.text}>
                    {preview.name}
                </Text>
                <Text style={styles.text}>
                    {formatCount(preview.member_count, 'member')} · Run by {preview.owner_name}
                </Text>
                <Text variant="caption" color="mutedText" style={styles.text}>
                    Members will see your name, your streak, and whatever you choose to post to the group.
                </Text>
            </View>
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8},
    text: {alignSelf: 'stretch', textAlign: 'center'},
});
