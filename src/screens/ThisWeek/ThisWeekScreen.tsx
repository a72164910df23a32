export function ThisWeekScreen(): null {
    return null;
}
