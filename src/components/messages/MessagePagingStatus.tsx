import {type ReactElement} from 'react';
import {type PagedSubscription} from '../../hooks/usePagedSubscription';
import {useAppSelector} from '../../hooks/useStore';
import {selectIsOnline} from '../../store/connection/connectionSlice';
import {Button} from '../Button';
import {IconLabel} from '../IconLabel';
import {ListSkeleton} from '../ListSkeleton';
import {type Message} from './messageItems';

interface Props {
    pluralNoun: string;
    /** False until a first page, cached or live, is shown. */
    isLoaded: boolean;
    subscription: Omit<PagedSubscription<Message>, 'items'>;
}

/** Stands where the messages that have not been loaded belong. */
export function MessagePagingStatus({pluralNoun, isLoaded, subscription}: Props): ReactElement | null {
    const isOnline = useAppSelector(selectIsOnline);
    const {hasFailed, isLoadingMore, loadMore, retry} = subscription;

    if (hasFailed) {
        return <Button label={`The ${pluralNoun} didn't load. Retry`} variant="text" onPress={retry} />;
    }
    if (isLoaded && !isLoadingMore) {
        return loadMore ? <Button label={`Show earlier ${pluralNoun}`} variant="text" onPress={loadMore} /> : null;
    }
    return isOnline ? (
        <ListSkeleton rowCount={2} />
    ) : (
        <IconLabel icon="wifi" color="mutedText" text={`Go online to see more ${pluralNoun}.`} />
    );
}
