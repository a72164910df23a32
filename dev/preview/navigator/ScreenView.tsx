import {type ReactElement} from 'react';
import {type ScreenInstance, type ScreenOptions, type TopBarButton} from '../../../src/navigation/navigator';
import {isTabRoot} from '../../../src/navigation/tabs';
import {BarIcon} from './BarIcon';

export interface MountedScreen extends ScreenInstance, ScreenOptions {
    button: TopBarButton | null;
    /** Created once, so that navigating does not render the screen again. */
    content: ReactElement;
}

interface Props {
    screen: MountedScreen;
    isVisible: boolean;
    onBackPress: () => void;
    onButtonPress: () => void;
}

export function canPopScreen({route, tabName}: ScreenInstance): boolean {
    return tabName !== null && !isTabRoot(route);
}

export function ScreenView({screen, isVisible, onBackPress, onButtonPress}: Props): ReactElement {
    const {title, isImmersive, button, content} = screen;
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
                    {button !== null && (
                        <button className="top-bar-action" aria-label={button.label} onClick={onButtonPress}>
                            <BarIcon name={button.icon} />
                        </button>
                    )}
                </header>
            )}
            <div className="screen-content">{content}</div>
        </main>
    );
}
