import {selectTextDraft, textDraftChanged, textDraftRemoved} from '../store/textDrafts/textDraftsSlice';
import {useAppDispatch, useAppSelector} from './useStore';

/** The state of a text field, which outlasts the screen and the process. Setting `defaultText` removes the draft. */
export function useTextDraft(key: string, defaultText: string = ''): [string, (text: string) => void] {
    const dispatch = useAppDispatch();
    return [
        useAppSelector(state => selectTextDraft(state, key)) ?? defaultText,
        text => dispatch(text === defaultText ? textDraftRemoved(key) : textDraftChanged({key, text})),
    ];
}
