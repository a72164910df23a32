import {type ReactElement} from 'react';
import {Card} from '../../components/Card';
import {Skeleton} from '../../components/Skeleton';
import {CONTROL_HEIGHT, CONTROL_RADIUS} from '../../styles/metrics';

export function ChallengeCardSkeleton(): ReactElement {
    return (
        <Card accessible role="progressbar" aria-label="Loading">
            <Skeleton height={220} radius={CONTROL_RADIUS} />
            <Skeleton width="75%" height={32} />
            <Skeleton width="90%" height={20} />
            <Skeleton width="40%" height={16} />
            <Skeleton width="60%" height={16} />
            <Skeleton height={CONTROL_HEIGHT} radius={CONTROL_RADIUS} />
        </Card>
    );
}
