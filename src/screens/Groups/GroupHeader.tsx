import {type ReactElement, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {formatTags} from '../../entities/tag';
import {formatCount} from '../../entities/text';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectIsOnline} from '../../store/connection/connectionSlice';
import {selectUnseenSubmissions} from '../../store/groups/groupSelectors';
import {type GroupEntry, groupEntryChanged} from '../../store/groups/groupsSlice';
import {InviteCard} from './InviteCard';
import {JoinRequestNotice} from './JoinRequestNotice';
import {PendingNotice} from './PendingNotice';
import {useGroupActions} from './useGroupActions';
import {useGroupMenu} from './useGroupMenu';
import {useIsGroupOwner} from './useIsGroupOwner';
import {WeekCard} from './WeekCard';

interface Props {
    entry: GroupEntry;
}

/** Offline, the page may lack the newest submission, which therefore stays unseen. */
function useMarkGroupSeen(groupId: string): void {
    const dispatch = useAppDispatch();
    const isVisible = useIsScreenVisible();
    const isOnline = useAppSelector(selectIsOnline);
    const newestTimeMs = useAppSelector(state => selectUnseenSubmissions(state, groupId)[0]?.created_at);
    useEffect(() => {
        if (isVisible && isOnline && newestTimeMs !== undefined) {
            dispatch(groupEntryChanged({groupId, seen_until_ms: newestTimeMs}));
        }
    }, [dispatch, groupId, isVisible, isOnline, newestTimeMs]);
}

export function GroupHeader({entry}: Props): ReactElement {
    const {group} = entry;
    const isOwner = useIsGroupOwner(group);
    const actions = useGroupActions(group);
    useGroupMenu(group, actions);
    useMarkGroupSeen(group.id);

    return (
        <View style={styles.header}>
            {actions.isPending && <PendingNotice />}
            <View>
                <Text variant="title">{group.name}</Text>
                <Text variant="caption" color="mutedText">
                    {formatCount(group.member_count, 'member')}
                    {group.tags.length > 0 && ` · ${formatTags(group.tags)}`}
                </Text>
            </View>
            <WeekCard group={group} />
            {isOwner && <InviteCard entry={entry} />}
            {isOwner && <JoinRequestNotice groupId={group.id} />}
            <Section title="Posts" />
        </View>
    );
}

const styles = StyleSheet.create({
    header: {gap: 12},
});
