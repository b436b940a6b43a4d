export function useSignInOnExpiry(): void {}
