import {type ReactElement} from 'react';
import {Text} from '../../components/Text';
import {type Group} from '../../entities/group';
import {formatCookedCount} from '../../entities/groupSummary';
import {useAppSelector} from '../../hooks/useStore';
import {selectCookedMemberIds} from '../../store/groups/groupSelectors';
import {selectHasGroupSummary} from '../../store/groups/groupsSlice';

interface Props {
    group: Group;
}

export function CookedCount({group}: Props): ReactElement {
    const hasSummary = useAppSelector(state => selectHasGroupSummary(state, group.id));
    const cookedCount = useAppSelector(state => selectCookedMemberIds(state, group.id).length);
    return (
        <Text variant="caption" color="mutedText">
            {hasSummary ? formatCookedCount(cookedCount, group.member_count) : `Run by ${group.owner_name}`}
        </Text>
    );
}
