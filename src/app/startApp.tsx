import {type ReactElement, useState} from 'react';
import {type ScreenInstance} from '../navigation/navigator';
import {createRouter} from '../navigation/router';
import {type RootName} from '../navigation/routes';
import {combineUnsubscribes, type Unsubscribe} from '../platform/subscription';
import {type Dependencies} from '../services/dependencies';
import {LazyTabRoot} from './LazyTabRoot';
import {createLinkHandler} from './linkHandler';
import {Providers} from './Providers';
import {ROUTE_NAMES, ROUTE_TABLE} from './routeTable';
import {ScreenFrame} from './ScreenFrame';
import {selectRootName, type Session} from './session';
import {createSessionManager} from './sessionManager';

function getRootName(session: Session | null): RootName {
    return session === null ? 'SignIn/Welcome' : selectRootName(session.store.getState());
}

/** Starts the app, and returns a function that stops its background work. */
export function startApp(dependencies: Dependencies): Unsubscribe {
    const {navigator} = dependencies;
    const router = createRouter(navigator);
    const linkHandler = createLinkHandler(dependencies.links, router);
    const sessionManager = createSessionManager(dependencies, router, showRoot);
    // Android also starts JavaScript without an activity, to handle a notification's action.
    let isLaunched = false;

    function showRoot(): void {
        if (isLaunched) {
            navigator.setRoot(getRootName(sessionManager.getSession()));
        }
    }

    function handleLaunch(): void {
        isLaunched = true;
        showRoot();
        linkHandler.openInitialUrl();
    }

    /** Each screen is a React root of its own. It keeps the session that it was mounted in. */
    function ScreenRoot(screen: ScreenInstance): ReactElement {
        const [session] = useState(sessionManager.getSession);
        return (
            <Providers dependencies={sessionManager.appDependencies} componentId={screen.componentId}>
                <LazyTabRoot screen={screen}>
                    <ScreenFrame screen={screen} store={session?.store ?? null} />
                </LazyTabRoot>
            </Providers>
        );
    }

    ROUTE_NAMES.forEach(name => navigator.registerScreen(name, ROUTE_TABLE[name], ScreenRoot));
    return combineUnsubscribes(
        navigator.subscribeToLaunch(handleLaunch),
        linkHandler.dispose,
        sessionManager.dispose,
        router.dispose,
    );
}
