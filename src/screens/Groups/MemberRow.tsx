import {type ReactElement, type ReactNode} from 'react';
import {Avatar} from '../../components/Avatar';
import {ListRow} from '../../components/ListRow';
import {type Member, type Role} from '../../entities/group';
import {useProfile} from '../../hooks/useProfile';

interface Props {
    member: Member;
    trailing?: ReactNode;
    onPress?: () => void;
}

const ROLE_LABELS: Record<Role, string> = {owner: 'Owner', member: 'Member'};

export function MemberRow({member, trailing, onPress}: Props): ReactElement {
    const [profile] = useProfile();
    const roleLabel = ROLE_LABELS[member.role];
    return (
        <ListRow
            title={member.display_name}
            subtitle={member.user_id === profile.id ? `${roleLabel} · You` : roleLabel}
            leading={<Avatar person={member} size={40} />}
            trailing={trailing}
            onPress={onPress}
        />
    );
}
