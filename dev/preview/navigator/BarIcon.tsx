import {type ReactElement} from 'react';
import {BAR_ICONS, type BarIconName} from '../../../src/navigation/icons';

interface Props {
    name: BarIconName;
}

export function BarIcon({name}: Props): ReactElement {
    return <span className="bar-icon" style={{maskImage: `url("${BAR_ICONS[name]}")`}} />;
}
