import {useTheme} from '@rneui/themed';
import {type ReactElement} from 'react';
import {Image, StyleSheet, Text, View} from 'react-native';
import {getInitials} from '../entities/initials';
import {type Author} from '../entities/profile';
import {AVATAR_COLORS, AVATAR_TEXT_COLOR} from '../styles/colors';

interface Props {
    person: Author;
    size?: number;
    /** Replaces the person's colour with a neutral one, and fades their picture. */
    isMuted?: boolean;
}

function getBackgroundColor(userId: string): string | undefined {
    const checksum = [...userId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
    return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}

/** The picture covers the initials, so they also show while it loads and when it fails. */
export function Avatar({person, size = 36, isMuted}: Props): ReactElement {
    const {colors} = useTheme().theme;
    const backgroundColor = isMuted ? colors.border : getBackgroundColor(person.user_id);
    const color = isMuted ? colors.mutedText : AVATAR_TEXT_COLOR;
    const shape = {width: size, height: size, borderRadius: size / 2};
    return (
        <View aria-hidden style={[styles.circle, shape, {backgroundColor}]}>
            <Text allowFontScaling={false} style={[styles.initials, {color, fontSize: size * 0.37}]}>
                {getInitials(person.display_name)}
            </Text>
            {person.avatar_url !== null && <Image source={{uri: person.avatar_url}} style={StyleSheet.absoluteFill} />}
            {person.avatar_url !== null && isMuted && (
                <View style={[StyleSheet.absoluteFill, styles.overlay, {backgroundColor}]} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    circle: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
    initials: {fontWeight: '600'},
    overlay: {opacity: 0.6},
});
