import {type ReactElement} from 'react';
import {Avatar} from '../../components/Avatar';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {getAuthor, type Profile} from '../../entities/profile';
import {formatTags} from '../../entities/tag';
import {useOpenProfile} from '../../hooks/useOpenProfile';

interface Props {
    profile: Profile;
    /** One of the profile's tags. It is listed first, so that it is never omitted. */
    searchedTag: string | null;
}

const MAX_LISTED_TAG_COUNT = 3;

/** Returns "#bread #baking #pasta +2". */
function formatFirstTags(tags: string[]): string {
    const text = formatTags(tags.slice(0, MAX_LISTED_TAG_COUNT));
    return tags.length > MAX_LISTED_TAG_COUNT ? `${text} +${tags.length - MAX_LISTED_TAG_COUNT}` : text;
}

export function PersonCard({profile, searchedTag}: Props): ReactElement {
    const openProfile = useOpenProfile();
    const tags = [...new Set([searchedTag, ...profile.followed_tags])].filter(tag => tag !== null);
    return (
        <ListCard>
            <ListRow
                title={profile.display_name}
                subtitle={formatFirstTags(tags)}
                leading={<Avatar person={getAuthor(profile)} size={44} />}
                onPress={() => openProfile(profile.id)}
            />
        </ListCard>
    );
}
