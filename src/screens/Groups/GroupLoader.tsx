import {type ReactElement} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useProfile} from '../../hooks/useProfile';
import {useAppSelector} from '../../hooks/useStore';
import {type GroupEntry, selectGroupEntry} from '../../store/groups/groupsSlice';
import {GroupFallback} from './GroupFallback';

interface Props {
    groupId: string;
    /** The group can change owner while such a screen is open, or after an alert that leads to it. */
    isOwnerOnly?: boolean;
    children: (entry: GroupEntry) => ReactElement;
}

/** Renders `children` while `groupId` is one of the user's cached groups. */
export function GroupLoader({groupId, isOwnerOnly, children}: Props): ReactElement {
    const entry = useAppSelector(state => selectGroupEntry(state, groupId));
    const [profile] = useProfile();
    if (entry !== undefined && isOwnerOnly && entry.group.owner_id !== profile.id) {
        const {name, owner_name} = entry.group;
        return (
            <ScrollScreen>
                <EmptyState
                    icon="lock"
                    title="Only the owner can do this"
                    message={`${owner_name} runs ${name} now.`}
                />
            </ScrollScreen>
        );
    }
    if (entry !== undefined) {
        return children(entry);
    }
    return (
        <ScrollScreen>
            <GroupFallback groupId={groupId} />
        </ScrollScreen>
    );
}
