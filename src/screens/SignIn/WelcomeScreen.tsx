import {type ReactElement, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import appIcon from '../../../assets/app-icon.png';
import {Button} from '../../components/Button';
import {ErrorMessage} from '../../components/ErrorMessage';
import {IconTile} from '../../components/IconTile';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Text} from '../../components/Text';
import {useDependencies} from '../../hooks/useDependencies';

export function WelcomeScreen(): ReactElement {
    const {signIn} = useDependencies();
    const insets = useSafeAreaInsets();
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
        <ScrollScreen footer={footer}>
            <View style={[styles.brand, {marginTop: insets.top}]}>
                <Image aria-hidden source={appIcon} style={styles.appIcon} />
                <Text variant="display" maxFontSizeMultiplier={1.3}>
                    Sautéday
                </Text>
                <Text color="mutedText" style={styles.tagline}>
                    Become a better cook, one Saturday at a time.
                </Text>
            </View>
            <ListCard>
                <ListRow
                    leading={<IconTile icon="utensils" />}
                    title="A recipe every Saturday"
                    subtitle="Each one teaches a technique"
                />
                <ListRow
                    leading={<IconTile icon="stopwatch" />}
                    title="Step by step, with timers"
                    subtitle="Even with no signal"
                />
                <ListRow
                    leading={<IconTile icon="user-group" />}
                    title="Better with company"
                    subtitle="Share with your own groups"
                />
            </ListCard>
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    brand: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, paddingVertical: 16},
    appIcon: {width: 96, height: 96, borderRadius: 24},
    tagline: {paddingHorizontal: 24, textAlign: 'center'},
});
