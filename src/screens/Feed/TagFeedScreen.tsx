import {type ReactElement} from 'react';
import {FeedList} from '../../components/submissions/FeedList';
import {useTopBar} from '../../hooks/useTopBar';
import {EmptyFeed} from './EmptyFeed';
import {TagHeader} from './TagHeader';

interface Props {
    tag: string;
}

export function TagFeedScreen({tag}: Props): ReactElement {
    useTopBar({title: `#${tag}`});
    return <FeedList filter={{tag}} header={<TagHeader tag={tag} />} emptyState={<EmptyFeed tag={tag} />} />;
}
