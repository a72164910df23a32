import {type ReactElement, useState} from 'react';
import {Button} from '../../components/Button';
import {DateTimeField} from '../../components/DateTimeField';
import {ErrorMessage} from '../../components/ErrorMessage';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Text} from '../../components/Text';
import {
    COOK_TIME_REFUSAL_MESSAGES,
    getActiveCookTimeMs,
    getCookTimeRefusal,
    MAX_COOK_TIME_LEAD_DAYS,
    suggestCookTimeMs,
} from '../../entities/groupCookTime';
import {DAY_MS} from '../../entities/time';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useSetGroupCookTimeMutation} from '../../store/groups/groupsApi';
import {type GroupEntry} from '../../store/groups/groupsSlice';
import {CANCEL_COOK_TIME_CONFIRMATION} from './confirmations';
import {GroupLoader} from './GroupLoader';
import {useGroupRequest} from './useGroupRequest';

interface Props {
    groupId: string;
}

export function CookTimeScreen({groupId}: Props): ReactElement {
    return (
        <GroupLoader groupId={groupId} isOwnerOnly>
            {entry => <CookTimeForm entry={entry} />}
        </GroupLoader>
    );
}

interface CookTimeFormProps {
    entry: GroupEntry;
}

function CookTimeForm({entry: {group, summary}}: CookTimeFormProps): ReactElement {
    const closeScreen = useCloseScreen();
    const savedTimeMs = summary?.cook_at_ms ?? null;
    const [openedAtMs] = useState(Date.now);
    const [cookAtMs, setCookAtMs] = useState(
        savedTimeMs !== null && savedTimeMs > openedAtMs ? savedTimeMs : suggestCookTimeMs(savedTimeMs, openedAtMs),
    );
    const [errorMessage, setErrorMessage] = useState<string | null>(null);
    const {isPending, sendRequest} = useGroupRequest(setErrorMessage);
    const [sendCookTime] = useSetGroupCookTimeMutation();
    const refusal = getCookTimeRefusal(cookAtMs, Date.now());

    /** A null `timeMs` cancels. */
    async function saveCookTime(timeMs: number | null): Promise<void> {
        setErrorMessage(null);
        const result = await sendRequest(() => sendCookTime({group_id: group.id, cook_at_ms: timeMs}), {
            confirmation: timeMs === null ? CANCEL_COOK_TIME_CONFIRMATION : undefined,
            getRefusalMessage: ({status}) => (status === 'saved' ? undefined : COOK_TIME_REFUSAL_MESSAGES[status]),
        });
        if (result !== undefined) {
            closeScreen();
        }
    }

    const footer = (
        <>
            {errorMessage !== null && <ErrorMessage text={errorMessage} />}
            <Button
                label="Tell the group"
                isDisabled={refusal !== null}
                isLoading={isPending}
                onPress={() => saveCookTime(cookAtMs)}
            />
            {getActiveCookTimeMs(savedTimeMs, openedAtMs) !== null && (
                <Button label="Call it off" variant="text" onPress={() => saveCookTime(null)} />
            )}
        </>
    );

    return (
        <ScrollScreen footer={footer}>
            <Text variant="title">When shall we cook?</Text>
            <DateTimeField
                label="Start time"
                valueMs={cookAtMs}
                minimumMs={openedAtMs}
                maximumMs={openedAtMs + MAX_COOK_TIME_LEAD_DAYS * DAY_MS}
                errorMessage={refusal === null ? undefined : COOK_TIME_REFUSAL_MESSAGES[refusal]}
                onChange={setCookAtMs}
            />
            <Text color="mutedText">
                Everyone in {group.name} sees this in their own time zone when they next open Sautéday, and is then
                reminded an hour before. While you cook, you'll see which step each of them is on.
            </Text>
        </ScrollScreen>
    );
}
