import {type BarIconName} from './icons';
import {type Route} from './routes';

export type TabName = 'ThisWeek' | 'Feed' | 'Groups' | 'Archive' | 'Profile';

interface Tab {
    name: TabName;
    label: string;
    icon: BarIconName;
    rootRoute: Route;
}

export const TABS: Tab[] = [
    {name: 'ThisWeek', label: 'This Week', icon: 'utensils', rootRoute: {name: 'ThisWeek/Home'}},
    {name: 'Feed', label: 'Feed', icon: 'feed', rootRoute: {name: 'Feed/Home'}},
    {name: 'Groups', label: 'Groups', icon: 'groups', rootRoute: {name: 'Groups/Home'}},
    {name: 'Archive', label: 'Archive', icon: 'archive', rootRoute: {name: 'Archive/Home'}},
    {name: 'Profile', label: 'Profile', icon: 'profile', rootRoute: {name: 'Profile/Own'}},
];

export function isTabRoot(route: Route): boolean {
    return TABS.some(tab => tab.rootRoute.name === route.name);
}
