// A letter or digit with its accents. Hermes has no Intl.Segmenter.
const LETTER = /[\p{L}\p{N}]\p{M}*/u;
// Two Arabic letters would join and read as a word.
const JOINS_UP = /[\u0600-\u06ff]/;

/** The first letters of a name's first and last words. Empty for a name of emoji alone. */
export function initialsOf(name: string): string {
  const [first = '', ...rest] = name.split(/\s+/).flatMap((word) => LETTER.exec(word)?.[0] ?? []);
  const last = JOINS_UP.test(first) ? '' : (rest.at(-1) ?? '');
  return (first + last).toUpperCase();
}
