import {skipToken} from '@reduxjs/toolkit/query';
import {type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListSkeleton} from '../../components/ListSkeleton';
import {QueryFallback} from '../../components/QueryFallback';
import {ScrollScreen} from '../../components/ScrollScreen';
import {formatJoinRefusal, type GroupPreviewResult} from '../../entities/groupJoin';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useDependencies} from '../../hooks/useDependencies';
import {useGetGroupPreviewQuery} from '../../store/groups/groupsApi';
import {InvitationPreview} from './InvitationPreview';
import {useOpenGroup} from './useOpenGroup';

interface Props {
    /** Null when the link holds no well-formed code. */
    inviteCode: string | null;
}

/** The destination of a join link. */
export function InvitationScreen({inviteCode}: Props): ReactElement {
    const {router} = useDependencies();
    const closeScreen = useCloseScreen();

    const query = useGetGroupPreviewQuery(inviteCode === null ? skipToken : {invite_code: inviteCode});
    const result: GroupPreviewResult | undefined = inviteCode === null ? {status: 'invalid_code'} : query.data;
    useOpenGroup(result?.status === 'already_member' ? result.group_id : undefined);

    function renderFallback(): ReactElement {
        if (result?.status === 'invalid_code') {
            return (
                <EmptyState
                    icon="link-slash"
                    title={formatJoinRefusal(result)}
                    message="The code may have changed. Ask whoever invited you for a new one.">
                    <Button label="Join with code" onPress={() => router.replace({name: 'Groups/Join'})} />
                </EmptyState>
            );
        }
        if (result?.status === 'rate_limited') {
            return (
                <EmptyState icon="hourglass-half" title="Too many tries" message={formatJoinRefusal(result)}>
                    <Button label="Close" variant="secondary" onPress={closeScreen} />
                </EmptyState>
            );
        }
        return <QueryFallback query={query} subject="this invitation" skeleton={<ListSkeleton rowCount={1} />} />;
    }

    if (inviteCode !== null && result !== undefined && 'name' in result && result.status !== 'already_member') {
        const refusalMessage = result.status === 'joinable' ? null : formatJoinRefusal(result);
        return <InvitationPreview inviteCode={inviteCode} preview={result} refusalMessage={refusalMessage} />;
    }
    return <ScrollScreen>{renderFallback()}</ScrollScreen>;
}
