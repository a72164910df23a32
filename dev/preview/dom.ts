export function getElement<Type extends Element = HTMLElement>(selector: string): Type {
    const element = document.querySelector<Type>(selector);
    if (element === null) {
        throw new Error(`No element matches selector ${selector}`);
    }
    return element;
}
