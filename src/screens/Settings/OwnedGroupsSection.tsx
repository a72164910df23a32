import {type ReactElement} from 'react';
import {IconTile} from '../../components/IconTile';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {useProfile} from '../../hooks/useProfile';
import {useAppSelector} from '../../hooks/useStore';
import {selectGroups} from '../../store/groups/groupsSlice';

/** Says what deleting the account does to each group that the user owns. */
export function OwnedGroupsSection(): ReactElement | null {
    const [profile] = useProfile();
    const ownedGroups = useAppSelector(selectGroups).filter(group => group.owner_id === profile.id);
    if (ownedGroups.length === 0) {
        return null;
    }
    return (
        <Section title="Groups you own">
            <ListCard>
                {ownedGroups.map(({id, name, member_count}) => (
                    <ListRow
                        key={id}
                        title={name}
                        subtitle={
                            member_count > 1
                                ? 'Passes to its longest-standing member'
                                : "Will be deleted: you're its only member"
                        }
                        leading={<IconTile icon={member_count > 1 ? 'people-arrows' : 'trash'} />}
                    />
                ))}
            </ListCard>
        </Section>
    );
}
