import {type ReactElement, type ReactNode} from 'react';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {useDependencies} from '../../hooks/useDependencies';

interface Props {
    tags: string[];
    /** A control after the last tag. */
    children?: ReactNode;
}

/** Each tag opens the people who follow it. */
export function FollowedTags({tags, children}: Props): ReactElement {
    const {router} = useDependencies();
    return (
        <ChipGroup>
            {tags.map(tag => (
                <Chip key={tag} onPress={() => router.push({name: 'Profile/PeopleSearch', tag})}>
                    #{tag}
                </Chip>
            ))}
            {children}
        </ChipGroup>
    );
}
