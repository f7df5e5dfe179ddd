import fc from 'fast-check';

/** Values that have broken parsers, drivers and databases. Every field is given each of them. */
export const AWKWARD_VALUES: unknown[] = [
  ...[undefined, null, true, -1, 0.5, 2 ** 31, 1e308, [], [null], { toString: 1 }],
  ...[
    '',
    ' \t\r\n',
    'a\0b',
    'a\ud800',
    '\\u0000',
    '%s %_\\',
    `'"); --`,
    '{a,b}',
    '\u202e😀é',
    '__proto__',
  ],
  ...[
    '9'.repeat(30),
    '0000-01-01T00:00:00Z',
    '9998-12-31T23:59:59.9999-23:59',
    '2027-02-30T00:00:00Z',
  ],
  ...['ﷺ'.repeat(100), '<'.repeat(200_000), `${'a.'.repeat(100_000)}@`],
];

export const oddValue = fc.oneof(
  fc.constantFrom(...AWKWARD_VALUES),
  fc.string({ unit: 'binary', maxLength: 600, size: 'max' }),
  fc.string({ unit: 'grapheme' }),
  fc.jsonValue({ maxDepth: 2 }),
  fc.uuid(),
);

type Tree = Record<string, unknown>;

const isTree = (value: unknown): value is Tree =>
  typeof value === 'object' && value !== null && !Buffer.isBuffer(value);

/** The path of every field, item and branch in a value. */
export function pathsIn(value: unknown): string[][] {
  if (!isTree(value)) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...pathsIn(child).map((path) => [key, ...path]),
  ]);
}

export function replacedAt(tree: unknown, [key, ...rest]: string[], value: unknown): unknown {
  if (key === undefined || !isTree(tree)) return value;
  return Object.assign(Array.isArray(tree) ? [] : {}, tree, {
    [key]: replacedAt(tree[key], rest, value),
  });
}

/** The bytes with a few of them overwritten, and sometimes cut short. */
export function damaged(bytes: Buffer): fc.Arbitrary<Buffer> {
  const place = fc.noBias(fc.nat(bytes.length - 1));
  return fc
    .tuple(fc.array(fc.tuple(place, fc.nat(255)), { maxLength: 4 }), fc.option(place, { freq: 2 }))
    .map(([edits, end]) => {
      const copy = Buffer.from(bytes);
      for (const [index, byte] of edits) copy[index] = byte;
      return copy.subarray(0, end ?? undefined);
    });
}
