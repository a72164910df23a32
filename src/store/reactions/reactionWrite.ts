import {type ReactionChange} from '../../entities/reaction';
import {formatCount} from '../../entities/text';
import {saveReaction} from '../../services/reactions';
import {type WriteDefinition} from '../writeQueue/write';

export interface ReactionWrite {
    kind: 'reaction';
    change: ReactionChange;
}

export const reactionWrite: WriteDefinition<'reaction'> = {
    getOrderingKey: ({change}) => `reaction/${change.submission_id}/${change.kind}`,
    mergeWrites: (_earlierWrite, laterWrite) => laterWrite,
    sendWrite:
        write =>
        (_dispatch, _getState, {firebase, userId}) =>
            saveReaction(firebase, userId, write.change),
    // A reaction is refused only when its submission is closed to the user, so no retry can succeed.
    refusalPolicy: 'discard',
    failureMessage: null,
    describeUnsent: writes => [formatCount(writes.length, 'reaction')],
};
