import {createRouter} from '../../../src/navigation/router';
import {createEmitter} from '../../../src/platform/subscription';

const RECIPE_ROUTE = {name: 'Recipe/Detail', challengeId: 'flatbread'};
const PROFILE_SCREEN = {componentId: 'profile', route: {name: 'Profile/Own'}, tabName: 'Profile'};
const RECIPE_SCREEN = {componentId: 'recipe', route: RECIPE_ROUTE, tabName: 'Profile'};
const WELCOME_SCREEN = {componentId: 'welcome', route: {name: 'SignIn/Welcome'}, tabName: null};

function setUpRouter() {
    const appearances = createEmitter();
    const disappearances = createEmitter();
    const navigator = {
        push: jest.fn(),
        pop: jest.fn(),
        subscribeToScreenAppear: appearances.subscribe,
        subscribeToScreenDisappear: disappearances.subscribe,
    };
    return {router: createRouter(navigator), navigator, showScreen: appearances.emit, hideScreen: disappearances.emit};
}

test('push opens the route on the visible tab', () => {
    const {router, navigator, showScreen} = setUpRouter();
    showScreen(PROFILE_SCREEN);

    router.push(RECIPE_ROUTE);

    expect(navigator.push.mock.calls).toEqual([['Profile', RECIPE_ROUTE]]);
});

test('push opens one screen for a double tap', () => {
    const {router, navigator, showScreen} = setUpRouter();
    showScreen(PROFILE_SCREEN);

    router.push({...RECIPE_ROUTE});
    router.push({...RECIPE_ROUTE});

    expect(navigator.push).toHaveBeenCalledTimes(1);
});

test('push keeps a route across sign-in and opens it once', () => {
    const {router, navigator, showScreen} = setUpRouter();
    router.push(RECIPE_ROUTE);

    [WELCOME_SCREEN, PROFILE_SCREEN, RECIPE_SCREEN, PROFILE_SCREEN].forEach(screen => showScreen(screen));

    expect(navigator.push.mock.calls).toEqual([['Profile', RECIPE_ROUTE]]);
});

test('getVisibleScreen ignores a disappear event that follows the next appear event', () => {
    const {router, showScreen, hideScreen} = setUpRouter();
    showScreen(PROFILE_SCREEN);
    showScreen(RECIPE_SCREEN);

    hideScreen('profile');

    expect(router.getVisibleScreen().componentId).toBe('recipe');
});

test('replace, called twice, pops one screen and then opens the route once', () => {
    const {router, navigator, showScreen} = setUpRouter();
    showScreen(RECIPE_SCREEN);

    router.replace({name: 'Groups/Join'});
    router.replace({name: 'Groups/Join'});
    showScreen(PROFILE_SCREEN);

    expect(navigator.pop.mock.calls).toEqual([['recipe']]);
    expect(navigator.push.mock.calls).toEqual([['Profile', {name: 'Groups/Join'}]]);
});

test('replace pops nothing while a pushed screen has yet to appear', () => {
    const {router, navigator, showScreen} = setUpRouter();
    showScreen(RECIPE_SCREEN);
    router.push({name: 'Groups/Search'});

    router.replace({name: 'Groups/Join'});

    expect(navigator.pop).not.toHaveBeenCalled();
});
