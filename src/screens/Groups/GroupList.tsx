import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {ListSkeleton} from '../../components/ListSkeleton';
import {PagedList} from '../../components/PagedList';
import {type Group} from '../../entities/group';
import {useOfflineCause} from '../../hooks/useOfflineCause';
import {GroupCard} from './GroupCard';
import {OwnRequestList} from './OwnRequestList';

interface Props {
    groups: Group[];
    /** False while `groups` lacks some of the user's groups. */
    isLoaded: boolean;
    emptyState: ReactElement;
}

/** Mounts only the cards near the viewport, because each photo on a card costs a read. */
export function GroupList({groups, isLoaded, emptyState}: Props): ReactElement {
    const offlineCause = useOfflineCause();
    const loadingState =
        offlineCause === null ? (
            <ListSkeleton rowCount={groups.length === 0 ? 3 : 1} />
        ) : (
            <EmptyState
                icon={offlineCause.icon}
                title={offlineCause.title}
                message={`${offlineCause.remedy} to see all your groups.`}
            />
        );
    return (
        <PagedList
            initialNumToRender={4}
            windowSize={3}
            data={groups}
            renderItem={({item}) => <GroupCard group={item} />}
            ListEmptyComponent={isLoaded ? emptyState : loadingState}
            ListFooterComponent={
                <View style={styles.footer}>
                    {!isLoaded && groups.length > 0 && loadingState}
                    <OwnRequestList />
                </View>
            }
        />
    );
}

const styles = StyleSheet.create({
    footer: {gap: 12},
});
