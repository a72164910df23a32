import {type ReactElement, type ReactNode} from 'react';
import {ListRow} from '../../components/ListRow';
import {type Group, type Member} from '../../entities/group';
import {formatStreakTitle, getDisplayedStreak} from '../../entities/streak';
import {useProfile} from '../../hooks/useProfile';
import {useAppSelector} from '../../hooks/useStore';
import {selectCurrentWeekDate} from '../../store/calendar/calendarSlice';
import {selectCookedMemberIds} from '../../store/groups/groupSelectors';
import {selectDisplayedStreak} from '../../store/streak/streakSelectors';
import {MemberAvatar} from './MemberAvatar';

interface Props {
    group: Group;
    member: Member;
    trailing?: ReactNode;
    onPress?: () => void;
}

export function MemberRow({group, member, trailing, onPress}: Props): ReactElement {
    const [profile] = useProfile();
    const isUser = member.user_id === profile.id;
    const hasCooked = useAppSelector(state => selectCookedMemberIds(state, group.id).includes(member.user_id));
    // The user's own streak includes a cook that is still queued.
    const weekCount = useAppSelector(state =>
        isUser ? selectDisplayedStreak(state) : getDisplayedStreak(member, selectCurrentWeekDate(state)),
    );
    const labels = [
        member.user_id === group.owner_id && 'Owner',
        isUser && 'You',
        weekCount > 0 ? formatStreakTitle(weekCount) : 'No streak',
        hasCooked && 'Cooked',
    ];
    return (
        <ListRow
            title={member.display_name}
            subtitle={labels.filter(Boolean).join(' · ')}
            leading={<MemberAvatar member={member} hasCooked={hasCooked} />}
            trailing={trailing}
            onPress={onPress}
        />
    );
}
