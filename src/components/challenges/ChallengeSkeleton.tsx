import {type ReactElement} from 'react';
import {ListSkeleton} from '../ListSkeleton';
import {ScrollScreen} from '../ScrollScreen';
import {Skeleton} from '../Skeleton';

export function ChallengeSkeleton(): ReactElement {
    return (
        <ScrollScreen>
            <Skeleton height={240} radius={20} />
            <Skeleton width="70%" height={28} />
            <Skeleton width="55%" height={16} />
            <ListSkeleton rowCount={5} />
        </ScrollScreen>
    );
}
