import {type MessageDialog} from '../../../src/platform/dialogs';
import {showModal} from './showModal';

interface Choice<Value> {
    label: string;
    value: Value;
    isDestructive?: boolean;
}

/** Resolves to the value of the choice that the user presses. */
export function showPrompt<Value>(
    {title, message}: MessageDialog,
    choices: Choice<Value>[],
    variant: 'alert' | 'share-sheet' = 'alert',
): Promise<Value> {
    return showModal<Value>({variant, label: title}, close => (
        <>
            <h2>{title}</h2>
            <p>{message}</p>
            <div className="choices">
                {choices.map(({label, value, isDestructive}) => (
                    <button
                        key={label}
                        className={isDestructive ? 'destructive' : undefined}
                        onClick={() => close(value)}>
                        {label}
                    </button>
                ))}
            </div>
        </>
    ));
}
