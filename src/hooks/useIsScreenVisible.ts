import {selectIsForeground} from '../store/connection/connectionSlice';
import {useIsScreenOnTop} from './useIsScreenOnTop';
import {useAppSelector} from './useStore';

/** True while the screen is on top and the app is in the foreground. A covered screen stays mounted. */
export function useIsScreenVisible(): boolean {
    const isForeground = useAppSelector(selectIsForeground);
    return useIsScreenOnTop() && isForeground;
}
