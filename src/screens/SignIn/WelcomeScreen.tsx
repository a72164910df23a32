import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ErrorMessage} from '../../components/ErrorMessage';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Text} from '../../components/Text';
import {useDependencies} from '../../hooks/useDependencies';
import {DishMosaic} from './DishMosaic';

export function WelcomeScreen(): ReactElement {
    const {signIn} = useDependencies();
    const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');

    async function handleSignIn(): Promise<void> {
        setStatus('pending');
        try {
            await signIn();
            setStatus('idle');
        } catch (error) {
            console.warn('Sign-in failed', error);
            setStatus('failed');
        }
    }

    const footer = (
        <>
            {status === 'failed' && (
                <ErrorMessage text="We couldn't sign you in. Check your connection and try again." />
            )}
            <Button label="Continue with Google" isLoading={status === 'pending'} onPress={handleSignIn} />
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
