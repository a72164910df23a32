import {type ReactElement} from 'react';
import {createRoot} from 'react-dom/client';

interface ModalOptions {
    /** A class in modal.css. */
    variant: 'alert' | 'share-sheet' | 'full-screen';
    label: string;
}

/** Covers the app as the system's own interface does. Resolves to the value that the content passes to `close`. */
export async function showModal<Result>(
    {variant, label}: ModalOptions,
    renderContent: (close: (result: Result) => void) => ReactElement,
): Promise<Result> {
    const dialog = Object.assign(document.createElement('dialog'), {
        className: `modal ${variant}`,
        role: variant === 'alert' ? 'alertdialog' : 'dialog',
        ariaLabel: label,
        // Escape would close the dialog without a result.
        closedBy: 'none',
    });
    document.body.appendChild(dialog).showModal();
    const root = createRoot(dialog);
    const result = await new Promise<Result>(resolve => root.render(renderContent(resolve)));
    root.unmount();
    dialog.remove();
    return result;
}
