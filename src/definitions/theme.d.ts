import '@rneui/themed';
import {type Palette} from '../styles/colors';

declare module '@rneui/themed' {
    export interface Colors extends Palette {}
}
