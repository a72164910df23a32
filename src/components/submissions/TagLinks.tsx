import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDependencies} from '../../hooks/useDependencies';
import {CHIP_HEIGHT, CHIP_HIT_SLOP} from '../../styles/metrics';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

interface Props {
    tags: string[];
}

/** Each tag opens the feed of its submissions. */
export function TagLinks({tags}: Props): ReactElement {
    const {router} = useDependencies();
    return (
        <View style={styles.row}>
            {tags.map(tag => (
                <Touchable
                    key={tag}
                    role="link"
                    hitSlop={CHIP_HIT_SLOP}
                    onPress={() => router.push({name: 'Feed/Tag', tag})}
                    style={styles.link}>
                    <Text variant="captionBold" color="primary">
                        #{tag}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, minHeight: 8},
    link: {justifyContent: 'center', maxWidth: '100%', minHeight: CHIP_HEIGHT},
});
