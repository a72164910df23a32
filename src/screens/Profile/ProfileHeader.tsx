import {type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Text} from '../../components/Text';
import {formatMonth} from '../../entities/history';
import {getAuthor, type Profile} from '../../entities/profile';

interface Props {
    profile: Profile;
}

/** With large text, the name needs the whole width and wraps below the avatar. */
const MIN_NAME_WIDTH = 180;

export function ProfileHeader({profile}: Props): ReactElement {
    const flexBasis = MIN_NAME_WIDTH * useWindowDimensions().fontScale;
    return (
        <View style={styles.header}>
            <Avatar person={getAuthor(profile)} size={72} />
            <View style={[styles.labels, {flexBasis}]}>
                <Text variant="title">{profile.display_name}</Text>
                <Text variant="caption" color="mutedText">
                    Joined in {formatMonth(profile.created_at)}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 16, rowGap: 8},
    labels: {flexGrow: 1, flexShrink: 1},
});
