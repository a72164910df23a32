export function formatStreakTitle(weekCount: number): string {
    return weekCount === 0 ? 'Start a streak' : `${weekCount}-week streak`;
}

export function formatStreakHint(weekCount: number, isCurrentWeekCounted: boolean): string {
    if (isCurrentWeekCounted) {
        return "You've cooked this week";
    }
    return weekCount === 0 ? 'Cook anything by Friday to begin' : `Cook anything by Friday to make it ${weekCount + 1}`;
}
