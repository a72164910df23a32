import {type ReactElement} from 'react';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {type Challenge} from '../../entities/challenge';
import {formatReadyTime, formatTimerSummary} from '../../entities/cookText';
import {useIs24HourClock} from '../../hooks/useIs24HourClock';
import {useNow} from '../../hooks/useNow';

interface Props {
    challenge: Challenge;
    /** The time advances only while this is true. */
    isInView: boolean;
}

export function ReadyTimeCard({challenge, isInView}: Props): ReactElement {
    const nowMs = useNow(isInView ? 0 : null);
    const is24HourClock = useIs24HourClock();
    return (
        <Card hasPadding={false}>
            <ListRow
                leading={<Icon name="clock" size={20} color="primary" />}
                title={formatReadyTime(challenge.total_minutes, nowMs, is24HourClock)}
                subtitle={formatTimerSummary(challenge.steps)}
            />
        </Card>
    );
}
