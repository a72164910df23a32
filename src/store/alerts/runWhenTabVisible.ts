import {type Router} from '../../navigation/router';
import {type Unsubscribe} from '../../platform/subscription';

/** Calls `callback` once, as soon as a screen of a tab is visible. The result cancels a call that is still pending. */
export function runWhenTabVisible(router: Router, callback: () => void): Unsubscribe {
    function checkVisibleScreen(): void {
        if (router.getVisibleScreen()?.tabName) {
            unsubscribe();
            callback();
        }
    }

    const unsubscribe = router.subscribeToVisibleScreen(checkVisibleScreen);
    checkVisibleScreen();
    return unsubscribe;
}
