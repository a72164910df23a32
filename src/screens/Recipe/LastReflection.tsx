import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useDependencies} from '../../hooks/useDependencies';
import {useGetLastReflectionQuery} from '../../store/history/historyApi';
import {CARD_RADIUS} from '../../styles/metrics';

interface Props {
    challengeId: string;
}

/** Has no loading or error state, because the challenge is complete without it. */
export function LastReflection({challengeId}: Props): ReactElement | null {
    const styles = useStyles();
    const {router} = useDependencies();
    const {data: submission} = useGetLastReflectionQuery(challengeId);
    if (!submission) {
        return null;
    }
    return (
        <Touchable
            onPress={() => router.push({name: 'Submission/Detail', submissionId: submission.id})}
            style={styles.card}>
            <Icon name="quote-left" size={18} color="primary" />
            <View style={styles.labels}>
                <Text variant="captionBold">Last time you wrote…</Text>
                <Text numberOfLines={6}>{submission.reflection}</Text>
            </View>
        </Touchable>
    );
}

const useStyles = makeStyles(({colors}) => ({
    card: {flexDirection: 'row', gap: 12, padding: 16, borderRadius: CARD_RADIUS, backgroundColor: colors.softPrimary},
    labels: {flex: 1, gap: 4},
}));
