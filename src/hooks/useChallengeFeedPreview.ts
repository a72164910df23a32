import {skipToken} from '@reduxjs/toolkit/query/react';
import {shallowEqual} from 'react-redux';
import {type Submission} from '../entities/submission';
import {getFeedPreview} from '../store/feed/feedApi';
import {selectFeedLookup} from '../store/submissions/submissionSelectors';
import {selectReader} from '../store/user/userSlice';
import {useLiveQuery} from './useLiveQuery';
import {useAppSelector} from './useStore';

/** Returns those of the challenge's few newest submissions that other people wrote. Undefined until they have loaded. */
export function useChallengeFeedPreview(challengeId: string): Submission[] | undefined {
    const reader = useAppSelector(selectReader);
    const {currentData: items} = useLiveQuery(getFeedPreview, reader === null ? skipToken : {challengeId, reader});
    return useAppSelector(
        state => items && selectFeedLookup(state)(items, {challengeId}).filter(({user_id}) => user_id !== reader?.id),
        shallowEqual,
    );
}
