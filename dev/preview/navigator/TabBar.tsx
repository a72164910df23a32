import {type ReactElement} from 'react';
import {type TabName, TABS} from '../../../src/navigation/tabs';
import {BarIcon} from './BarIcon';

interface Props {
    selectedTabName: TabName | null;
    onSelect: (tabName: TabName) => void;
}

export function TabBar({selectedTabName, onSelect}: Props): ReactElement {
    return (
        <div role="tablist" className="tab-bar">
            {TABS.map(({name, label, icon}) => (
                <button key={name} role="tab" aria-selected={name === selectedTabName} onClick={() => onSelect(name)}>
                    <BarIcon name={icon} />
                    {label}
                </button>
            ))}
        </div>
    );
}
