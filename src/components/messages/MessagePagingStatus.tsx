import {type ReactElement} from 'react';
import {type ListQuery} from '../../hooks/usePagedQuery';
import {useAppSelector} from '../../hooks/useStore';
import {selectIsOnline} from '../../store/connection/connectionSlice';
import {Button} from '../Button';
import {IconLabel} from '../IconLabel';
import {ListSkeleton} from '../ListSkeleton';
import {type Message} from './messageItems';

interface Props {
    pluralNoun: string;
    query: ListQuery<Message>;
}

/** Stands where the messages that have not been loaded belong. */
export function MessagePagingStatus({pluralNoun, query}: Props): ReactElement | null {
    const isOnline = useAppSelector(selectIsOnline);
    const {currentData, error, nextPage} = query;
    const loadMessages = nextPage?.fetchPage ?? query.refetch;

    if (nextPage?.status === 'idle') {
        return <Button label={`Show earlier ${pluralNoun}`} variant="text" onPress={loadMessages} />;
    }
    if (currentData !== undefined && error === undefined && nextPage === null) {
        return null;
    }
    if (!isOnline) {
        return <IconLabel icon="wifi" color="mutedText" text={`Go online to see more ${pluralNoun}.`} />;
    }
    if (error !== undefined || nextPage?.status === 'failed') {
        return <Button label={`The ${pluralNoun} didn't load. Retry`} variant="text" onPress={loadMessages} />;
    }
    return <ListSkeleton rowCount={2} />;
}
