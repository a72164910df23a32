import {type ReactElement} from 'react';
import {IconButton} from '../../components/IconButton';
import {IconTile} from '../../components/IconTile';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';

interface Props {
    onRetry: () => void;
}

export function DueChallengeNotice({onRetry}: Props): ReactElement {
    return (
        <ListCard>
            <ListRow
                title="The new challenge needs a connection"
                subtitle="The last one is still here"
                leading={<IconTile icon="wifi" />}
                trailing={<IconButton icon="rotate-right" label="Retry" color="primary" onPress={onRetry} />}
            />
        </ListCard>
    );
}
