import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Picture} from '../../components/Picture';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {type Group} from '../../entities/group';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppSelector} from '../../hooks/useStore';
import {selectCurrentChallenge} from '../../store/challenges/challengeSelectors';
import {CONTROL_RADIUS} from '../../styles/metrics';
import {CookedCount} from './CookedCount';
import {CookTimeRow} from './CookTimeRow';
import {MemberAvatars} from './MemberAvatars';

interface Props {
    group: Group;
}

/** This week's dish, who has cooked, and the time to cook together. */
export function WeekCard({group}: Props): ReactElement {
    const {router} = useDependencies();
    const challenge = useAppSelector(selectCurrentChallenge);

    function openChallenge(): void {
        if (challenge === undefined) {
            router.openTab('ThisWeek');
        } else {
            router.push({name: 'Recipe/Detail', challengeId: challenge.id});
        }
    }

    return (
        <Card hasPadding={false}>
            <Touchable onPress={openChallenge} style={styles.challenge}>
                <Picture url={challenge?.hero_image_url} style={styles.picture} />
                <View style={styles.labels}>
                    <Text variant="captionBold" color="primary" style={styles.overline}>
                        This week
                    </Text>
                    <Text variant="heading" role={undefined} maxFontSizeMultiplier={1.5}>
                        {challenge?.title ?? 'A new dish every Saturday'}
                    </Text>
                    <CookedCount group={group} />
                </View>
                <Icon name="chevron-right" size={14} />
            </Touchable>
            <MemberAvatars group={group} />
            <CookTimeRow group={group} />
        </Card>
    );
}

const styles = StyleSheet.create({
    challenge: {flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12},
    picture: {width: 72, height: 72, borderRadius: CONTROL_RADIUS},
    labels: {flex: 1},
    overline: {fontSize: 12, letterSpacing: 0.6, textTransform: 'uppercase'},
});
