import {type ReactElement} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {ThisWeekButton} from '../../components/ThisWeekButton';
import {useAppSelector} from '../../hooks/useStore';
import {selectHasNoChallenge} from '../../store/challenges/challengeSelectors';

interface Props {
    tag: string | null;
}

export function EmptyFeed({tag}: Props): ReactElement {
    const hasNoChallenge = useAppSelector(selectHasNoChallenge);
    return (
        <EmptyState
            icon={tag === null ? 'camera' : 'hashtag'}
            title={tag === null ? 'No dishes yet' : `Nothing tagged #${tag} yet`}
            message={
                hasNoChallenge
                    ? 'They will show here after the first challenge.'
                    : 'Cook something and be the first to post.'
            }>
            <ThisWeekButton />
        </EmptyState>
    );
}
