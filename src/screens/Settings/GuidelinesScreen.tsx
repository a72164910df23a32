import {type ReactElement} from 'react';
import {type IconName} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {ContactRow} from './ContactRow';

const GUIDELINES: {icon: IconName; title: string; text: string}[] = [
    {icon: 'heart', title: 'Be kind', text: 'Cheer on first tries and flops. No insults, threats, harassment or hate.'},
    {icon: 'camera', title: 'Share your own cooking', text: 'Post photos you took, of food you made.'},
    {icon: 'utensils', title: 'Keep it about food', text: 'No ads or spam, and nothing sexual, violent or illegal.'},
    {
        icon: 'lock',
        title: 'Respect privacy',
        text: "What's posted in a group stays there. Ask before showing other people.",
    },
    {
        icon: 'kit-medical',
        title: 'Give safe advice',
        text: "Don't suggest shortcuts that could hurt someone or make them ill.",
    },
];

export function GuidelinesScreen(): ReactElement {
    return (
        <ScrollScreen>
            <Text variant="title">Everyone's welcome at this table</Text>
            <Text color="mutedText">
                We're all here to get better at cooking. We take down what breaks these rules, and may suspend its
                author.
            </Text>
            <ListCard>
                {GUIDELINES.map(({icon, title, text}) => (
                    <ListRow key={title} title={title} subtitle={text} leading={<IconTile icon={icon} />} />
                ))}
            </ListCard>
            <Section title="Seen something wrong?">
                <Text color="mutedText">
                    Open the menu of a post, comment, note or profile to report it or block the person. It disappears
                    for you at once, and we don't tell them.
                </Text>
                <ListCard>
                    <ContactRow />
                </ListCard>
            </Section>
        </ScrollScreen>
    );
}
