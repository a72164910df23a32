type NoParams = Record<never, never>;

/** The props of each screen, by `Area/Screen` name. */
export interface RouteParams {
    'SignIn/Welcome': NoParams;
    'SignIn/CreateProfile': NoParams;
    'ThisWeek/Home': NoParams;
    'Recipe/Detail': {challengeId: string};
    'CookMode/Steps': {cookId: string};
    'Profile/Own': NoParams;
    'Settings/Home': NoParams;
}

export type RouteName = keyof RouteParams;
export type Route = {[Name in RouteName]: {name: Name} & RouteParams[Name]}[RouteName];

export type RootName = 'SignIn/Welcome' | 'SignIn/CreateProfile' | 'Tabs';
