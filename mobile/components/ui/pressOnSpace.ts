/** A phone's system already presses any focused control from a keyboard. */
export const pressOnSpace = (_press?: () => void): object => ({});
