import {type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {Picture} from '../../components/Picture';
import {type Cook, formatCookProgress} from '../../entities/cook';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppSelector} from '../../hooks/useStore';
import {selectCachedChallenge} from '../../store/challenges/challengeCacheSlice';
import {selectChallengeSummary} from '../../store/challenges/challengesSlice';

interface Props {
    cook: Cook;
}

/** Renders nothing until the phone knows the challenge of a cook that another phone started. */
export function EarlierCookCard({cook}: Props): ReactElement | null {
    const {router} = useDependencies();
    const cachedChallenge = useAppSelector(state => selectCachedChallenge(state, cook.challenge_id));
    const challenge = useAppSelector(state => selectChallengeSummary(state, cook.challenge_id)) ?? cachedChallenge;
    if (challenge === undefined) {
        return null;
    }
    return (
        <ListCard>
            <ListRow
                title={challenge.title}
                subtitle={
                    cachedChallenge ? `Still cooking · ${formatCookProgress(cook, cachedChallenge)}` : 'Still cooking'
                }
                leading={<Picture url={challenge.hero_image_url} style={styles.picture} />}
                onPress={() => router.push({name: 'CookMode/Steps', cookId: cook.id})}
            />
        </ListCard>
    );
}

const styles = StyleSheet.create({
    picture: {width: 48, height: 48, borderRadius: 12},
});
