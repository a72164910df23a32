import {type ReactElement} from 'react';
import {FeedList} from '../../components/submissions/FeedList';
import {useTopBar} from '../../hooks/useTopBar';
import {EmptyFeed} from './EmptyFeed';

interface Props {
    tag: string;
}

export function TagFeedScreen({tag}: Props): ReactElement {
    useTopBar({title: `#${tag}`});
    return <FeedList filter={{tag}} emptyState={<EmptyFeed tag={tag} />} />;
}
