export function useContainerCleanup(): void {}
