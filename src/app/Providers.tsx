import {ActionSheetProvider} from '@expo/react-native-action-sheet';
import {ThemeProvider} from '@rneui/themed';
import {type ReactElement} from 'react';
import {useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ComponentIdContext} from '../hooks/useComponentId';
import {DependenciesContext} from '../hooks/useDependencies';
import {type AppDependencies} from '../services/dependencies';
import {DARK_THEME, LIGHT_THEME} from '../styles/theme';

interface Props {
    dependencies: AppDependencies;
    componentId: string;
    children: ReactElement;
}

export function Providers({dependencies, componentId, children}: Props): ReactElement {
    const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
    return (
        <DependenciesContext value={dependencies}>
            <ComponentIdContext value={componentId}>
                <GestureHandlerRootView>
                    <SafeAreaProvider>
                        <KeyboardProvider
                            statusBarTranslucent
                            navigationBarTranslucent
                            preserveEdgeToEdge
                            preload={false}>
                            <ThemeProvider theme={theme}>
                                <ActionSheetProvider>{children}</ActionSheetProvider>
                            </ThemeProvider>
                        </KeyboardProvider>
                    </SafeAreaProvider>
                </GestureHandlerRootView>
            </ComponentIdContext>
        </DependenciesContext>
    );
}
