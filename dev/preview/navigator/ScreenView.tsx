import {type ReactElement} from 'react';
import {type BarIconName} from '../../../src/navigation/icons';
import {type ScreenInstance, type ScreenOptions, type TopBarButton} from '../../../src/navigation/navigator';
import {isTabRoot} from '../../../src/navigation/tabs';
import {BarIcon} from './BarIcon';

export interface MountedScreen extends ScreenInstance, ScreenOptions {
    buttons: TopBarButton[];
    /** Created once, so that navigating does not render the screen again. */
    content: ReactElement;
}

interface Props {
    screen: MountedScreen;
    isVisible: boolean;
    onBackPress: () => void;
    onButtonPress: (icon: BarIconName) => void;
}

export function canPopScreen({route, tabName}: ScreenInstance): boolean {
    return tabName !== null && !isTabRoot(route);
}

export function ScreenView({screen, isVisible, onBackPress, onButtonPress}: Props): ReactElement {
    const {title, isImmersive, buttons, content} = screen;
    return (
        <main className="screen" inert={!isVisible} aria-hidden={!isVisible}>
            {title !== null && (
                <header className="top-bar">
                    {canPopScreen(screen) && (
                        <button aria-label={isImmersive ? 'Close' : 'Back'} onClick={onBackPress}>
                            {isImmersive ? <BarIcon name="close" /> : <span className="back-icon" />}
                        </button>
                    )}
                    {title !== '' && <h1>{title}</h1>}
                    <div className="top-bar-actions">
                        {buttons.map(({icon, label}) => (
                            <button key={icon} aria-label={label} onClick={() => onButtonPress(icon)}>
                                <BarIcon name={icon} />
                            </button>
                        ))}
                    </div>
                </header>
            )}
            <div className="screen-content">{content}</div>
        </main>
    );
}
