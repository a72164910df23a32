import {type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {EmptyState} from '../../components/EmptyState';
import {Footer} from '../../components/Footer';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppSelector} from '../../hooks/useStore';
import {useTopBar} from '../../hooks/useTopBar';
import {selectGroupsByActivity} from '../../store/groups/groupSelectors';
import {selectAreGroupsLoaded} from '../../store/groups/groupsSlice';
import {GroupList} from './GroupList';

export function GroupsScreen(): ReactElement {
    const {router} = useDependencies();
    const groups = useAppSelector(selectGroupsByActivity);
    const isLoaded = useAppSelector(selectAreGroupsLoaded);

    function openSearch(): void {
        router.push({name: 'Groups/Search'});
    }

    useTopBar({button: {icon: 'search', label: 'Find groups by tag', onPress: openSearch}});

    const emptyState = (
        <EmptyState
            icon="user-group"
            title="Cook with your people"
            message="Start a private group for family or friends. What you post there stays between you.">
            <Button label="Find a group to join" variant="text" onPress={openSearch} />
        </EmptyState>
    );

    return (
        <>
            <GroupList groups={groups} isLoaded={isLoaded} emptyState={emptyState} />
            <Footer>
                <ButtonRow>
                    <Button
                        label="Create"
                        accessibilityLabel="Create a group"
                        icon="plus"
                        onPress={() => router.push({name: 'Groups/Create'})}
                    />
                    <Button
                        label="Join with code"
                        variant="secondary"
                        onPress={() => router.push({name: 'Groups/Join'})}
                    />
                </ButtonRow>
            </Footer>
        </>
    );
}
