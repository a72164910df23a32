import {type ReactElement, useEffect, useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatInviteCode} from '../../entities/inviteCode';
import {useDependencies} from '../../hooks/useDependencies';

interface Props {
    inviteCode: string;
}

const COPIED_LABEL_DURATION_MS = 3000;

export function CopyableInviteCode({inviteCode}: Props): ReactElement {
    const {clipboard} = useDependencies();
    const [isCopied, setIsCopied] = useState(false);
    const labelColor = isCopied ? 'success' : 'primary';

    useEffect(() => {
        if (isCopied) {
            const timeoutId = setTimeout(() => setIsCopied(false), COPIED_LABEL_DURATION_MS);
            return () => clearTimeout(timeoutId);
        }
    }, [isCopied]);

    function copyCode(): void {
        clipboard.copyText(inviteCode);
        setIsCopied(true);
        AccessibilityInfo.announceForAccessibility('Copied');
    }

    // The spaces make a screen reader spell the code out.
    const accessibilityLabel = `Copy code ${[...inviteCode].join(' ')}`;

    return (
        <Touchable aria-label={accessibilityLabel} onPress={copyCode}>
            <Text maxFontSizeMultiplier={1.1} style={styles.code}>
                {formatInviteCode(inviteCode)}
            </Text>
            <View style={styles.label}>
                <Icon name={isCopied ? 'check' : 'copy'} size={13} color={labelColor} />
                <Text variant="captionBold" color={labelColor}>
                    {isCopied ? 'Copied' : 'Copy'}
                </Text>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    code: {fontSize: 32, lineHeight: 42, fontWeight: '600', letterSpacing: 4, textAlign: 'center'},
    label: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6},
});
