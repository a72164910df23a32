export function formatStreakTitle(weekCount: number): string {
    return weekCount === 0 ? 'Start a streak' : `${weekCount}-week streak`;
}
