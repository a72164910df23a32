import {ThemeProvider} from '@rneui/themed';
import {type ReactElement} from 'react';
import {ScrollView, StyleSheet, useColorScheme, View} from 'react-native';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {v4 as generateUuid} from 'uuid';
import {Avatar} from '../../src/components/Avatar';
import {Button} from '../../src/components/Button';
import {ListCard} from '../../src/components/ListCard';
import {ListRow} from '../../src/components/ListRow';
import {Text} from '../../src/components/Text';
import {DARK_PALETTE, LIGHT_PALETTE} from '../../src/styles/colors';
import {SCREEN_MARGIN} from '../../src/styles/metrics';
import {DARK_THEME, LIGHT_THEME} from '../../src/styles/theme';
import {buildGoogleIdToken, TEST_LOGINS} from './testLogins';

interface Props {
    /** Receives null when the user cancels. */
    onResult: (idToken: string | null) => void;
}

/** Stands in for Google's account chooser. */
export function TestLoginChooser({onResult}: Props): ReactElement {
    const isDark = useColorScheme() === 'dark';
    const backgroundColor = (isDark ? DARK_PALETTE : LIGHT_PALETTE).background;
    return (
        <ThemeProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
            <SafeAreaProvider>
                <SafeAreaView style={[styles.fill, {backgroundColor}]}>
                    <ScrollView contentContainerStyle={styles.content}>
                        <Text variant="title">Choose a test login</Text>
                        <ListCard>
                            {Object.entries(TEST_LOGINS).map(([id, {name, description}]) => (
                                <ListRow
                                    key={id}
                                    leading={<Avatar person={{user_id: id, display_name: name, avatar_url: null}} />}
                                    title={name}
                                    subtitle={description}
                                    onPress={() => onResult(buildGoogleIdToken(id, name))}
                                />
                            ))}
                        </ListCard>
                    </ScrollView>
                    <View style={[styles.content, styles.actions]}>
                        <Button label="Cancel" variant="secondary" onPress={() => onResult(null)} style={styles.fill} />
                        <Button
                            label="New user"
                            onPress={() => onResult(buildGoogleIdToken(generateUuid()))}
                            style={styles.fill}
                        />
                    </View>
                </SafeAreaView>
            </SafeAreaProvider>
        </ThemeProvider>
    );
}

const styles = StyleSheet.create({
    fill: {flex: 1},
    content: {gap: 12, padding: SCREEN_MARGIN},
    actions: {flexDirection: 'row'},
});
