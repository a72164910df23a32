export function CookModeScreen(): null {
    return null;
}
