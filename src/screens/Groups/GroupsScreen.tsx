import {type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {EmptyState} from '../../components/EmptyState';
import {IconTile} from '../../components/IconTile';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppSelector} from '../../hooks/useStore';
import {selectAreGroupsLoaded, selectGroups} from '../../store/groups/groupsSlice';
import {GroupList} from './GroupList';

export function GroupsScreen(): ReactElement {
    const {router} = useDependencies();
    const groups = useAppSelector(selectGroups);
    const isLoaded = useAppSelector(selectAreGroupsLoaded);
    const createButton = (
        <Button
            label="Create"
            accessibilityLabel="Create a group"
            icon="plus"
            onPress={() => router.push({name: 'Groups/Create'})}
        />
    );
    const joinButton = (
        <Button label="Join with code" variant="secondary" onPress={() => router.push({name: 'Groups/Join'})} />
    );

    return (
        <ScrollScreen>
            {isLoaded && groups.length === 0 ? (
                <EmptyState
                    icon="user-group"
                    title="Cook with your people"
                    message="Start a private group for family or friends. What you post there stays between you.">
                    {createButton}
                    {joinButton}
                </EmptyState>
            ) : (
                <>
                    <ButtonRow>
                        {createButton}
                        {joinButton}
                    </ButtonRow>
                    <GroupList groups={groups} isLoaded={isLoaded} />
                </>
            )}
            <ListCard>
                <ListRow
                    title="Find groups by tag"
                    subtitle="See who cooks what you love"
                    leading={<IconTile icon="magnifying-glass" />}
                    onPress={() => router.push({name: 'Groups/Search'})}
                />
            </ListCard>
        </ScrollScreen>
    );
}
