import {type ReactElement} from 'react';
import {useOfflineCause} from '../../hooks/useOfflineCause';
import {type ListQuery} from '../../hooks/usePagedQuery';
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
    const offlineCause = useOfflineCause();
    const {currentData, error, nextPage} = query;
    const loadMessages = nextPage?.fetchPage ?? query.refetch;

    if (nextPage?.status === 'idle') {
        return <Button label={`Show earlier ${pluralNoun}`} variant="text" onPress={loadMessages} />;
    }
    if (currentData !== undefined && error === undefined && nextPage === null) {
        return null;
    }
    if (offlineCause !== null) {
        return (
            <IconLabel
                icon={offlineCause.icon}
                color="mutedText"
                text={`${offlineCause.remedy} to see more ${pluralNoun}.`}
            />
        );
    }
    if (error !== undefined || nextPage?.status === 'failed') {
        return <Button label={`The ${pluralNoun} didn't load. Retry`} variant="text" onPress={loadMessages} />;
    }
    return <ListSkeleton rowCount={2} />;
}
