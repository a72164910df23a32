import {type ReactElement} from 'react';
import {IconButton} from '../../components/IconButton';
import {IconTile} from '../../components/IconTile';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {useOfflineCause} from '../../hooks/useOfflineCause';

interface Props {
    onRetry: () => void;
}

export function DueChallengeNotice({onRetry}: Props): ReactElement {
    const offlineCause = useOfflineCause();
    const isRetryable = offlineCause === null || offlineCause.isRetryable;
    return (
        <ListCard>
            <ListRow
                title={isRetryable ? 'The new challenge needs a connection' : 'Sign in again to see the new challenge'}
                subtitle="The last one is still here"
                leading={<IconTile icon={offlineCause?.icon ?? 'wifi'} />}
                trailing={
                    isRetryable && <IconButton icon="rotate-right" label="Retry" color="primary" onPress={onRetry} />
                }
            />
        </ListCard>
    );
}
