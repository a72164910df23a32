import {type ReactElement} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {ThisWeekButton} from '../../components/ThisWeekButton';

interface Props {
    tag: string | null;
}

export function EmptyFeed({tag}: Props): ReactElement {
    return (
        <EmptyState
            icon={tag === null ? 'camera' : 'hashtag'}
            title={tag === null ? 'No dishes yet' : `Nothing tagged #${tag} yet`}
            message="Cook something and be the first to post.">
            <ThisWeekButton />
        </EmptyState>
    );
}
