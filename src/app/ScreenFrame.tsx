import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {View} from 'react-native';
import {Provider} from 'react-redux';
import {CrashFallback} from '../components/CrashFallback';
import {FailedWriteBanner} from '../components/FailedWriteBanner';
import {OfflineBanner} from '../components/OfflineBanner';
import {SignInBanner} from '../components/SignInBanner';
import {StorageBanner} from '../components/StorageBanner';
import {TapGuard} from '../components/TapGuard';
import {EndedTimerBanner} from '../components/timers/EndedTimerBanner';
import {RunningTimerBar} from '../components/timers/RunningTimerBar';
import {type ScreenInstance} from '../navigation/navigator';
import {isTabRoot} from '../navigation/tabs';
import {type AppStore} from '../store/types';
import {MAX_CONTENT_WIDTH} from '../styles/metrics';
import {renderRoute, ROUTE_TABLE} from './routeTable';

interface Props {
    screen: ScreenInstance;
    /** Null while nobody is signed in. */
    store: AppStore | null;
}

/** Surrounds a screen with what is app-wide. That stays outside the error boundary, so it survives a crash. */
export function ScreenFrame({screen: {route, tabName}, store}: Props): ReactElement {
    const styles = useStyles();
    const isInTab = tabName !== null;
    const listsTimers = route.name === 'CookMode/Steps' || route.name === 'Timers/List';
    const frame = (
        <View style={styles.frame}>
            <TapGuard>
                <View style={styles.column}>
                    {isInTab && !ROUTE_TABLE[route.name].isImmersive && <OfflineBanner />}
                    {isInTab && <EndedTimerBanner />}
                    {isInTab && <SignInBanner />}
                    {isInTab && <StorageBanner />}
                    {isInTab && <FailedWriteBanner route={route} />}
                    {isInTab && !listsTimers && <RunningTimerBar />}
                    <View style={styles.content}>
                        <ErrorBoundary fallback={<CrashFallback canGoBack={isInTab && !isTabRoot(route)} />}>
                            {renderRoute(route)}
                        </ErrorBoundary>
                    </View>
                </View>
            </TapGuard>
        </View>
    );
    return store === null ? frame : <Provider store={store}>{frame}</Provider>;
}

const useStyles = makeStyles(({colors}) => ({
    frame: {flex: 1, backgroundColor: colors.background},
    column: {flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH},
    content: {flex: 1},
}));
