import {type ReactElement} from 'react';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {type Group} from '../../entities/group';
import {useDependencies} from '../../hooks/useDependencies';
import {GroupSummary} from './GroupSummary';

interface Props {
    group: Group;
}

/** Opens a group that the user is in. */
export function GroupCard({group}: Props): ReactElement {
    const {router} = useDependencies();
    return (
        <Touchable onPress={() => router.push({name: 'Groups/Detail', groupId: group.id})}>
            <Card>
                <GroupSummary group={group} trailing={<Icon name="chevron-right" size={14} color="mutedText" />} />
            </Card>
        </Touchable>
    );
}
