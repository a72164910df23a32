import {type Author} from '../entities/profile';
import {type ReportTarget} from '../entities/report';

type NoParams = Record<never, never>;

/** The props of each screen, by `Area/Screen` name. */
export interface RouteParams {
    'SignIn/Welcome': NoParams;
    'SignIn/CreateProfile': NoParams;
    'SignIn/Suspended': NoParams;
    'ThisWeek/Home': NoParams;
    'Recipe/Detail': {challengeId: string};
    'CookMode/Steps': {cookId: string};
    'Timers/List': NoParams;
    'Groups/Home': NoParams;
    'Groups/Create': NoParams;
    'Groups/Join': NoParams;
    'Groups/Invitation': {inviteCode: string | null};
    'Groups/Search': NoParams;
    'Groups/Detail': {groupId: string};
    'Groups/CookTime': {groupId: string};
    'Groups/Invite': {groupId: string};
    'Groups/JoinRequests': {groupId: string};
    'Groups/Edit': {groupId: string};
    'Groups/Members': {groupId: string};
    'Groups/Transfer': {groupId: string; isLeaving: boolean};
    'Submit/Form': {cookId: string; challengeId: string};
    'Submit/Edit': {submissionId: string; isSharing?: boolean};
    'Feed/Home': NoParams;
    'Feed/Challenge': {challengeId: string};
    'Feed/Tag': {tag: string};
    'Submission/Detail': {submissionId: string};
    'Report/Form': {target: ReportTarget; author: Author};
    'Archive/Home': NoParams;
    'Profile/Own': NoParams;
    'Profile/Public': {userId: string};
    'Profile/History': NoParams;
    'Profile/Techniques': NoParams;
    'Profile/FollowedTags': NoParams;
    'Profile/PeopleSearch': {tag?: string};
    'Activity/List': NoParams;
    'Settings/Home': NoParams;
    'Settings/Name': NoParams;
    'Settings/BlockedUsers': NoParams;
    'Settings/Guidelines': NoParams;
    'Settings/DeleteAccount': NoParams;
}

export type RouteName = keyof RouteParams;
export type Route = {[Name in RouteName]: {name: Name} & RouteParams[Name]}[RouteName];

export type RootName = 'SignIn/Welcome' | 'SignIn/CreateProfile' | 'SignIn/Suspended' | 'Tabs';
