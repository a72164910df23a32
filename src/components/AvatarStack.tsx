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

/** Includes the outline. */
export const STACKED_AVATAR_SIZE = 36;
export const AVATAR_OVERLAP = 8;

export function AvatarStack({people, outlineColor = 'surface'}: Props): ReactElement {
    const {colors} = useTheme().theme;
    return (
        <View style={styles.stack}>
            {people.map(person => (
                <View key={person.user_id} style={[styles.outline, {backgroundColor: colors[outlineColor]}]}>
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
