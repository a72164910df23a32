import {useTheme} from '@rneui/themed';
import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type Author} from '../entities/profile';
import {type ColorName} from '../styles/colors';
import {Avatar} from './Avatar';

interface Props {
    people: Author[];
    /** The colour behind the stack. */
    outlineColor?: ColorName;
}

const OUTLINE_WIDTH = 2;
const AVATAR_OVERLAP = 8;

/** Includes the outline. */
export const STACKED_AVATAR_SIZE = 36;
/** The horizontal distance from one avatar to the next. */
export const AVATAR_INTERVAL = STACKED_AVATAR_SIZE - AVATAR_OVERLAP;

/** Returns the width up to the edge of the last avatar, without its outline. */
export function getAvatarStackWidth(avatarCount: number): number {
    return STACKED_AVATAR_SIZE - 2 * OUTLINE_WIDTH + (avatarCount - 1) * AVATAR_INTERVAL;
}

/** Each avatar overlaps the next, so a stack that is clipped after any avatar ends in a whole one. */
export function AvatarStack({people, outlineColor = 'surface'}: Props): ReactElement {
    const {colors} = useTheme().theme;
    return (
        <View style={styles.stack}>
            {people.map((person, index) => (
                <View
                    key={person.user_id}
                    style={[styles.outline, {zIndex: people.length - index, backgroundColor: colors[outlineColor]}]}>
                    <Avatar person={person} size={STACKED_AVATAR_SIZE - 2 * OUTLINE_WIDTH} />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    stack: {flexDirection: 'row', paddingLeft: AVATAR_OVERLAP - OUTLINE_WIDTH},
    outline: {marginLeft: -AVATAR_OVERLAP, padding: OUTLINE_WIDTH, borderRadius: STACKED_AVATAR_SIZE / 2},
});
