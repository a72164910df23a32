import {type ReactElement} from 'react';
import {IconTile} from '../../components/IconTile';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';

export function NobodyCookingCard(): ReactElement {
    return (
        <ListCard>
            <ListRow
                title="Nobody else is cooking now"
                subtitle="Be the first at the stove"
                leading={<IconTile icon="user-group" />}
            />
        </ListCard>
    );
}
