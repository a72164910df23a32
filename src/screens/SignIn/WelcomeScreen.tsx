import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ErrorMessage} from '../../components/ErrorMessage';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Text} from '../../components/Text';
import {useSignIn} from '../../hooks/useSignIn';
import {DishMosaic} from './DishMosaic';
import {InvitationNotice} from './InvitationNotice';
import {useIsInvitationPending} from './useIsInvitationPending';

export function WelcomeScreen(): ReactElement {
    const {startSignIn, isPending, errorMessage} = useSignIn();
    const isInvitationPending = useIsInvitationPending();

    const footer = (
        <>
            {errorMessage !== null && <ErrorMessage text={errorMessage} />}
            {isInvitationPending && <InvitationNotice text="Sign in to open your invitation." />}
            <Button label="Continue with Google" isLoading={isPending} onPress={startSignIn} />
        </>
    );

    return (
        <ScrollScreen header={<DishMosaic />} footer={footer}>
            <View style={styles.brand}>
                <Text variant="display" maxFontSizeMultiplier={1.3}>
                    Sautéday
                </Text>
                <Text style={styles.tagline}>
                    One new dish and one new skill every Saturday, cooked with your people.
                </Text>
            </View>
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    brand: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8},
    tagline: {maxWidth: 340, fontSize: 18, lineHeight: 24, textAlign: 'center'},
});
