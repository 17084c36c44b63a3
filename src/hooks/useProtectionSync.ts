export function useProtectionSync(): void {}
