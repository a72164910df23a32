import {type Author} from '../../entities/profile';
import {getTargetKey, type UnsentReport} from '../../entities/report';
import {formatCount} from '../../entities/text';
import {createReport, saveBlock} from '../../services/moderation';
import {type WriteDefinition} from '../writeQueue/write';

export interface ReportWrite {
    kind: 'report';
    report: UnsentReport;
}

export interface BlockWrite {
    kind: 'block';
    user: Author;
    is_blocked: boolean;
}

export const reportWrite: WriteDefinition<'report'> = {
    getOrderingKey: write => `report/${getTargetKey(write.report)}`,
    sendWrite:
        write =>
        (_dispatch, _getState, {firebase, userId}) =>
            createReport(firebase, userId, write.report),
    getUsageKind: () => 'report',
    refusalPolicy: 'block',
    failureMessage: "Your report wasn't sent",
    getRefusalReason: error =>
        error.code === 'permission-denied' ? "What you reported is gone, or it's no longer shared with you." : null,
    describeUnsent: writes => [formatCount(writes.length, 'report')],
};

export const blockWrite: WriteDefinition<'block'> = {
    getOrderingKey: write => `block/${write.user.user_id}`,
    mergeWrites: (_earlierWrite, laterWrite) => laterWrite,
    sendWrite:
        write =>
        (_dispatch, _getState, {firebase, userId}) =>
            saveBlock(firebase, userId, write.user.user_id, write.is_blocked),
    refusalPolicy: 'block',
    failureMessage: "Your change to blocked people wasn't saved",
    describeUnsent: writes =>
        writes.map(({user, is_blocked}) => `${is_blocked ? 'Blocking' : 'Unblocking'} ${user.display_name}`),
};
