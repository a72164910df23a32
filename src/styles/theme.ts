import {createTheme} from '@rneui/themed';
import {DARK_PALETTE, LIGHT_PALETTE} from './colors';

export const LIGHT_THEME = createTheme({mode: 'light', lightColors: LIGHT_PALETTE});
export const DARK_THEME = createTheme({mode: 'dark', darkColors: DARK_PALETTE});
