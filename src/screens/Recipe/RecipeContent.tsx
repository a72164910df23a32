import {type ReactElement} from 'react';
import {TechniqueCard} from '../../components/challenges/TechniqueCard';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {ListCard} from '../../components/ListCard';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Section} from '../../components/Section';
import {ChallengeFeedLink} from '../../components/submissions/ChallengeFeedLink';
import {Text} from '../../components/Text';
import {type Challenge} from '../../entities/challenge';
import {useChallengeFeedPreview} from '../../hooks/useChallengeFeedPreview';
import {useAppSelector} from '../../hooks/useStore';
import {selectServings} from '../../store/challenges/challengeSelectors';
import {IngredientSection} from './IngredientSection';
import {LastReflection} from './LastReflection';
import {RecipeActions} from './RecipeActions';
import {RecipeHeader} from './RecipeHeader';
import {StepRow} from './StepRow';

interface Props {
    challenge: Challenge;
}

/** As a component, it spares the rest of the screen the renders of its query. */
function FeedLink({challenge}: Props): ReactElement {
    return <ChallengeFeedLink challengeId={challenge.id} submissions={useChallengeFeedPreview(challenge.id)} />;
}

export function RecipeContent({challenge}: Props): ReactElement {
    const servings = useAppSelector(state => selectServings(state, challenge));

    return (
        <ScrollScreen footer={<RecipeActions challenge={challenge} servings={servings} />}>
            <RecipeHeader challenge={challenge} />
            {challenge.technique === null ? (
                <Text>{challenge.summary}</Text>
            ) : (
                <TechniqueCard label="You'll learn" technique={challenge.technique} />
            )}
            <FeedLink challenge={challenge} />
            <IngredientSection challenge={challenge} servings={servings} />
            {challenge.equipment.length > 0 && (
                <Section title="Equipment">
                    <ChipGroup>
                        {challenge.equipment.map(({id, name}) => (
                            <Chip key={id}>{name}</Chip>
                        ))}
                    </ChipGroup>
                </Section>
            )}
            {/* It arrives after the challenge, so it sits below every control that it would otherwise move. */}
            <LastReflection challengeId={challenge.id} />
            <Section title="Steps">
                <ListCard>
                    {challenge.steps.map((step, stepIndex) => (
                        <StepRow key={step.id} step={step} stepIndex={stepIndex} />
                    ))}
                </ListCard>
            </Section>
        </ScrollScreen>
    );
}
