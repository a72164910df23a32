import {type ReactElement} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {FeedList} from '../../components/submissions/FeedList';
import {ThisWeekButton} from '../../components/ThisWeekButton';
import {GroupHeader} from './GroupHeader';
import {GroupLoader} from './GroupLoader';

interface Props {
    groupId: string;
}

export function GroupDetailScreen({groupId}: Props): ReactElement {
    const emptyState = (
        <EmptyState
            icon="camera"
            title="No posts yet"
            message="What members post to this group shows here, and only to them.">
            <ThisWeekButton />
        </EmptyState>
    );

    return (
        <GroupLoader groupId={groupId}>
            {entry => <FeedList filter={{groupId}} header={<GroupHeader entry={entry} />} emptyState={emptyState} />}
        </GroupLoader>
    );
}
