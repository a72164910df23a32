import {type ReactElement} from 'react';
import {type IconName} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Text} from '../../components/Text';
import {DELETE_ACCOUNT_CONFIRMATION} from './confirmations';
import {DeleteAccountButton} from './DeleteAccountButton';
import {OwnedGroupsSection} from './OwnedGroupsSection';

const DELETED_DATA: {icon: IconName; title: string; text: string}[] = [
    {icon: 'images', title: 'Everything you shared', text: 'Posts, photos, comments, reactions and step notes'},
    {icon: 'fire', title: 'Your cooking', text: 'Streak, history, saved entries and drafts'},
    {icon: 'user', title: 'Your profile', text: 'Name, settings and your place in every group'},
];

export function DeleteAccountScreen(): ReactElement {
    return (
        <ScrollScreen footer={<DeleteAccountButton variant="primary" confirmation={DELETE_ACCOUNT_CONFIRMATION} />}>
            <Text variant="title">This can't be undone</Text>
            <Text color="mutedText">All of this disappears at once, and is erased for good within 30 days.</Text>
            <ListCard>
                {DELETED_DATA.map(({icon, title, text}) => (
                    <ListRow key={title} title={title} subtitle={text} leading={<IconTile icon={icon} />} />
                ))}
            </ListCard>
            <OwnedGroupsSection />
        </ScrollScreen>
    );
}
