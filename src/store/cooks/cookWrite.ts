import {type Cook} from '../../entities/cook';
import {saveCook} from '../../services/cooks';
import {type WriteDefinition} from '../writeQueue/write';
import {cookReceived} from './cooksSlice';

export interface CookWrite {
    kind: 'cook';
    cook: Cook;
}

export const cookWrite: WriteDefinition<'cook'> = {
    getOrderingKey: write => `cook/${write.cook.id}`,
    mergeWrites: (_earlierWrite, laterWrite) => laterWrite,
    sendWrite:
        write =>
        async (dispatch, _getState, {firebase}) => {
            dispatch(cookReceived(await saveCook(firebase, write.cook)));
        },
    refusalPolicy: 'block',
    failureMessage: "Your cooking progress wasn't saved",
    describeUnsent: () => ['Your cooking progress'],
};
