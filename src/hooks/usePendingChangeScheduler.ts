export function usePendingChangeScheduler(): void {}
