import {type CookingPosition, type PresenceViewer} from '../../entities/presence';
import {selectServerClockOffsetMs} from '../challenges/challengeRefreshSlice';
import {type RootState} from '../rootReducer';
import {selectProfile} from '../user/userSlice';
import {selectCookingPosition} from './presenceSlice';

/** The position that other people may see. */
export function selectPublicPosition(state: RootState): CookingPosition | null {
    const position = selectCookingPosition(state);
    return position !== null && selectProfile(state).is_presence_visible ? position : null;
}

export function selectPresenceViewer(state: RootState, userId: string): PresenceViewer {
    return {
        userId,
        stepIndex: selectCookingPosition(state)?.stepIndex ?? null,
        hasEntry: selectPublicPosition(state) !== null,
        serverClockOffsetMs: selectServerClockOffsetMs(state),
    };
}
