/** The address that a code was sent to. A phone has no reload for it to outlast. */
export const useCodeAddress = (given: string | undefined): string | undefined => given;
