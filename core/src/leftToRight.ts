const STARTS_FROM_THE_RIGHT = /^[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LEFT_TO_RIGHT_MARK = '\u200e';

/** Keeps a sentence that starts with an Arabic or Hebrew name from being laid out backwards. */
export const leftToRight = (sentence: string): string =>
  STARTS_FROM_THE_RIGHT.test(sentence) ? LEFT_TO_RIGHT_MARK + sentence : sentence;
