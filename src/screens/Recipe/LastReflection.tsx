import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppSelector} from '../../hooks/useStore';
import {selectSavedContent} from '../../store/drafts/draftSelectors';
import {useGetReflectionsQuery} from '../../store/history/historyApi';
import {selectStoredCooks} from '../../store/history/historySlice';
import {type RootState} from '../../store/rootReducer';
import {selectVisibleSubmission} from '../../store/submissions/submissionSelectors';
import {CARD_RADIUS} from '../../styles/metrics';

interface Reflection {
    cookId: string;
    text: string;
    isOnServer: boolean;
}

interface Props {
    challengeId: string;
}

/** Returns the reflection of the latest cook that has one. A queued save takes the place of the server's text. */
function selectLastReflection(state: RootState, challengeId: string): Reflection | undefined {
    return selectStoredCooks(state)
        .filter(cook => cook.challenge_id === challengeId)
        .map(({id}) => ({
            cookId: id,
            text: selectSavedContent(state, id)?.reflection ?? '',
            isOnServer: selectVisibleSubmission(state, id) !== undefined,
        }))
        .find(({text}) => text !== '');
}

/** Has no loading or error state, because the challenge is complete without it. */
export function LastReflection({challengeId}: Props): ReactElement | null {
    const styles = useStyles();
    const {router} = useDependencies();
    const reflection = useAppSelector(state => selectLastReflection(state, challengeId), shallowEqual);
    useGetReflectionsQuery(challengeId);
    if (reflection === undefined) {
        return null;
    }
    return (
        <Touchable
            disabled={!reflection.isOnServer}
            onPress={() => router.push({name: 'Submission/Detail', submissionId: reflection.cookId})}
            style={styles.card}>
            <Icon name="quote-left" size={18} color="primary" />
            <View style={styles.labels}>
                <Text variant="captionBold">Last time you wrote…</Text>
                <Text numberOfLines={6}>{reflection.text}</Text>
            </View>
        </Touchable>
    );
}

const useStyles = makeStyles(({colors}) => ({
    card: {flexDirection: 'row', gap: 12, padding: 16, borderRadius: CARD_RADIUS, backgroundColor: colors.softPrimary},
    labels: {flex: 1, gap: 4},
}));
