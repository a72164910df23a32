import {type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ScrollScreen} from '../../components/ScrollScreen';
import {type Author} from '../../entities/profile';
import {useBlockUser} from '../../hooks/useBlockUser';

interface Props {
    person: Author;
}

export function BlockedProfile({person}: Props): ReactElement {
    const {unblockUser} = useBlockUser();
    return (
        <ScrollScreen>
            <EmptyState
                icon="ban"
                title={`You've blocked ${person.display_name}`}
                message="You don't see their posts, comments or notes.">
                <Button label="Unblock" variant="secondary" onPress={() => unblockUser(person)} />
            </EmptyState>
        </ScrollScreen>
    );
}
