import {type ComponentType, createElement, type ReactElement} from 'react';
import {type ScreenOptions} from '../navigation/navigator';
import {type Route, type RouteName, type RouteParams} from '../navigation/routes';
import {ActivityScreen} from '../screens/Activity/ActivityScreen';
import {ArchiveScreen} from '../screens/Archive/ArchiveScreen';
import {CookModeScreen} from '../screens/CookMode/CookModeScreen';
import {ChallengeFeedScreen} from '../screens/Feed/ChallengeFeedScreen';
import {FeedScreen} from '../screens/Feed/FeedScreen';
import {TagFeedScreen} from '../screens/Feed/TagFeedScreen';
import {CookTimeScreen} from '../screens/Groups/CookTimeScreen';
import {CreateGroupScreen} from '../screens/Groups/CreateGroupScreen';
import {EditGroupScreen} from '../screens/Groups/EditGroupScreen';
import {GroupDetailScreen} from '../screens/Groups/GroupDetailScreen';
import {GroupSearchScreen} from '../screens/Groups/GroupSearchScreen';
import {GroupsScreen} from '../screens/Groups/GroupsScreen';
import {InvitationScreen} from '../screens/Groups/InvitationScreen';
import {InviteScreen} from '../screens/Groups/InviteScreen';
import {JoinGroupScreen} from '../screens/Groups/JoinGroupScreen';
import {JoinRequestsScreen} from '../screens/Groups/JoinRequestsScreen';
import {MembersScreen} from '../screens/Groups/MembersScreen';
import {TransferScreen} from '../screens/Groups/TransferScreen';
import {FollowedTagsScreen} from '../screens/Profile/FollowedTagsScreen';
import {HistoryScreen} from '../screens/Profile/HistoryScreen';
import {OwnProfileScreen} from '../screens/Profile/OwnProfileScreen';
import {PeopleSearchScreen} from '../screens/Profile/PeopleSearchScreen';
import {PublicProfileScreen} from '../screens/Profile/PublicProfileScreen';
import {TechniquesScreen} from '../screens/Profile/TechniquesScreen';
import {RecipeScreen} from '../screens/Recipe/RecipeScreen';
import {ReportScreen} from '../screens/Report/ReportScreen';
import {BlockedUsersScreen} from '../screens/Settings/BlockedUsersScreen';
import {DeleteAccountScreen} from '../screens/Settings/DeleteAccountScreen';
import {GuidelinesScreen} from '../screens/Settings/GuidelinesScreen';
import {NameScreen} from '../screens/Settings/NameScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import {CreateProfileScreen} from '../screens/SignIn/CreateProfileScreen';
import {SuspendedScreen} from '../screens/SignIn/SuspendedScreen';
import {WelcomeScreen} from '../screens/SignIn/WelcomeScreen';
import {SubmissionScreen} from '../screens/Submission/SubmissionScreen';
import {EditSubmissionScreen} from '../screens/Submit/EditSubmissionScreen';
import {SubmitScreen} from '../screens/Submit/SubmitScreen';
import {ThisWeekScreen} from '../screens/ThisWeek/ThisWeekScreen';
import {TimersScreen} from '../screens/Timers/TimersScreen';

interface ScreenDefinition<Params> extends ScreenOptions {
    /** Metro inlines imports where they are used, so a screen's module is evaluated when the screen first opens. */
    getComponent: () => ComponentType<Params>;
}

export const ROUTE_TABLE: {[Name in RouteName]: ScreenDefinition<RouteParams[Name]>} = {
    'SignIn/Welcome': {title: null, getComponent: () => WelcomeScreen},
    'SignIn/CreateProfile': {title: 'Welcome', getComponent: () => CreateProfileScreen},
    'SignIn/Suspended': {title: 'Your account', getComponent: () => SuspendedScreen},
    'ThisWeek/Home': {title: 'This Week', getComponent: () => ThisWeekScreen},
    'Recipe/Detail': {title: 'Recipe', getComponent: () => RecipeScreen},
    'CookMode/Steps': {title: '', isImmersive: true, getComponent: () => CookModeScreen},
    'Timers/List': {title: 'Timers', getComponent: () => TimersScreen},
    'Groups/Home': {title: 'Groups', getComponent: () => GroupsScreen},
    'Groups/Create': {title: 'New group', getComponent: () => CreateGroupScreen},
    'Groups/Join': {title: 'Join with code', getComponent: () => JoinGroupScreen},
    'Groups/Invitation': {title: 'Invitation', getComponent: () => InvitationScreen},
    'Groups/Search': {title: 'Find groups', getComponent: () => GroupSearchScreen},
    'Groups/Detail': {title: '', getComponent: () => GroupDetailScreen},
    'Groups/CookTime': {title: 'Cook together', getComponent: () => CookTimeScreen},
    'Groups/Invite': {title: 'Invite', getComponent: () => InviteScreen},
    'Groups/JoinRequests': {title: 'Asking to join', getComponent: () => JoinRequestsScreen},
    'Groups/Edit': {title: 'Edit group', getComponent: () => EditGroupScreen},
    'Groups/Members': {title: 'Members', getComponent: () => MembersScreen},
    'Groups/Transfer': {title: 'Transfer ownership', getComponent: () => TransferScreen},
    'Submit/Form': {title: 'Post your dish', getComponent: () => SubmitScreen},
    'Submit/Edit': {title: 'Edit post', getComponent: () => EditSubmissionScreen},
    'Feed/Home': {title: 'Feed', getComponent: () => FeedScreen},
    'Feed/Challenge': {title: 'How it went', getComponent: () => ChallengeFeedScreen},
    'Feed/Tag': {title: '', getComponent: () => TagFeedScreen},
    'Submission/Detail': {title: 'Post', getComponent: () => SubmissionScreen},
    'Report/Form': {title: 'Report', getComponent: () => ReportScreen},
    'Archive/Home': {title: 'Archive', getComponent: () => ArchiveScreen},
    'Profile/Own': {title: 'Profile', getComponent: () => OwnProfileScreen},
    'Profile/Public': {title: 'Profile', getComponent: () => PublicProfileScreen},
    'Profile/History': {title: 'Cooking history', getComponent: () => HistoryScreen},
    'Profile/Techniques': {title: 'Techniques', getComponent: () => TechniquesScreen},
    'Profile/FollowedTags': {title: 'Followed tags', getComponent: () => FollowedTagsScreen},
    'Profile/PeopleSearch': {title: 'Find people', getComponent: () => PeopleSearchScreen},
    'Activity/List': {title: 'Activity', getComponent: () => ActivityScreen},
    'Settings/Home': {title: 'Settings', getComponent: () => SettingsScreen},
    'Settings/Name': {title: 'Your name', getComponent: () => NameScreen},
    'Settings/BlockedUsers': {title: 'Blocked people', getComponent: () => BlockedUsersScreen},
    'Settings/Guidelines': {title: 'Guidelines', getComponent: () => GuidelinesScreen},
    'Settings/DeleteAccount': {title: 'Delete account', getComponent: () => DeleteAccountScreen},
};

export const ROUTE_NAMES = Object.keys(ROUTE_TABLE) as RouteName[];

export function renderRoute(route: Route): ReactElement {
    // The type of ROUTE_TABLE guarantees that the component for `route.name` accepts `route`.
    return createElement(ROUTE_TABLE[route.name].getComponent() as ComponentType<Route>, route);
}
