import {type Router} from '../../navigation/router';
import {type Route} from '../../navigation/routes';
import {type Unsubscribe} from '../../platform/subscription';

/**
 * Calls `callback` once, as soon as a screen of a tab is visible whose route satisfies `predicate`. The result cancels
 * a call that is still pending.
 */
export function runWhenTabVisible(
    router: Router,
    callback: () => void,
    predicate: (route: Route) => boolean = () => true,
): Unsubscribe {
    function checkVisibleScreen(): void {
        const screen = router.getVisibleScreen();
        if (screen?.tabName && predicate(screen.route)) {
            unsubscribe();
            callback();
        }
    }

    const unsubscribe = router.subscribeToVisibleScreen(checkVisibleScreen);
    checkVisibleScreen();
    return unsubscribe;
}
