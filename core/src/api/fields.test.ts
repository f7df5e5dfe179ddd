import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type * as z from 'zod';
import { SEEDED } from '../../../test/support/records';
import { clearable, emailField, line, paragraphs, timeField, timeZoneField } from './fields';

const problemWith = (field: z.ZodType, typed: unknown) =>
  field.safeParse(typed).error?.issues[0]?.message;

describe('an e-mail address', () => {
  it.each([
    '  Ann@Example.COM\n',
    'Ann Lee <Ann@example.com>',
    '"Lee, Ann" <ann@example.com>;',
    'MAILTO:ann@example.com?subject=Hello',
    'Ann <mailto:ann@example.com>',
    'mailto:ann%40example.com',
    'mailto:ann@example.com?body=Two\nlines',
    'ann@example.com,',
    'ann@example.com ;',
    '\u200eann@example.com\u00a0',
    'ａｎｎ＠ｅｘａｍｐｌｅ．ｃｏｍ',
  ])('is found in %j', (typed) => {
    expect(emailField.parse(typed)).toBe('ann@example.com');
  });

  it.each(['Ann <a@example.com>, Bo <b@example.com>', 'ann@example.com, bob@example.com'])(
    'is not picked out of the several in %j',
    (typed) => {
      expect(problemWith(emailField, typed)).toBe('Enter just one address.');
    },
  );

  it.each(["o'neil+desk@mail.example.co.uk", 'jörg@müller.example', '王@例子.中国'])(
    'may be %s',
    (address) => {
      expect(emailField.parse(address)).toBe(address);
    },
  );

  it.each([
    'ann',
    'ann@example',
    '@example.com',
    'ann lee@example.com',
    'ann..lee@example.com',
    '.ann@example.com',
    'ann.@example.com',
    'ann@example,com',
    'ann@example.com\r\nBcc: bob@example.com',
  ])('may not be %j', (typed) => {
    expect(problemWith(emailField, typed)).toMatch(/^Enter a valid e-mail address/);
  });

  it.each(['', '  ', undefined])('is asked for when it is %j', (typed) => {
    expect(problemWith(emailField, typed)).toBe('Enter an e-mail address.');
  });

  it.each([
    ['letters', 'a'.repeat(1e6)],
    ['brackets', '<'.repeat(1e6)],
    ['a link over two lines', `mailto:${'a'.repeat(1e6)}?body=Two\nlines`],
  ])('is refused for its length when it is a megabyte of %s', (_what, typed) => {
    expect(problemWith(emailField, typed)).toBe('Use at most 254 characters.');
  });
});

describe('text', () => {
  it('becomes one line where one is wanted, and keeps its paragraphs elsewhere', () => {
    expect(line(50).parse(' No\r\n\tpower\u2028here ')).toBe('No power here');
    expect(paragraphs(50).parse('\nHello,\r\n\r\n  no power.\r')).toBe('Hello,\n\n  no power.');
  });

  it.each(['a', '經', '😀'])('is counted in characters like %s, after trimming', (character) => {
    expect(line(200).parse(` ${character.repeat(200)} `)).toBe(character.repeat(200));
    expect(problemWith(line(200), character.repeat(201))).toBe('Use at most 200 characters.');
  });

  it.each([
    ['NUL', '\0'],
    ['half an emoji', '\ud83d'],
  ])('may not hold %s', (_what, character) => {
    expect(problemWith(paragraphs(50), `a${character}b`)).toMatch(/can't be saved/);
  });

  it('is cleared by blanks or null, and left alone when absent', () => {
    const parsed = [' ', null, undefined].map((typed) => clearable(line(50)).parse(typed));
    expect(parsed).toEqual([null, null, undefined]);
  });
});

describe('a time', () => {
  it('is rewritten in UTC', () => {
    expect(timeField.parse('2027-03-01T01:30:00+05:30')).toBe('2027-02-28T20:00:00.000Z');
  });

  it.each(['2027-03-01', '2027-03-01T09:00:00', '2027-02-30T09:00:00Z'])(
    'may not be %s',
    (typed) => {
      expect(problemWith(timeField, typed)).toMatch(/ISO 8601/);
    },
  );

  it.each(['0000-01-01T00:00:00Z', '9999-12-31T23:00:00-05:00'])(
    'is out of range at %s',
    (typed) => {
      expect(problemWith(timeField, typed)).toBe('Use a year from 1970 to 9998.');
    },
  );

  it('takes only a zone that exists', () => {
    expect(timeZoneField.parse(' Asia/Kolkata ')).toBe('Asia/Kolkata');
    expect(problemWith(timeZoneField, 'Mars/Olympus')).toMatch(/^Choose a time zone/);
    expect(problemWith(timeZoneField, '')).toMatch(/^Choose a time zone/);
  });
});

it.each([
  ['a line', line(30)],
  ['paragraphs', paragraphs(30)],
  ['an address', emailField],
])('lets the server accept, unchanged, %s that the form has tidied', (_what, field) => {
  const stray = fc.string({
    maxLength: 3,
    unit: fc.constantFrom(...' \r\n\t\u0085\u200b\u0301<>,;Aİß😀'),
  });
  fc.assert(
    fc.property(stray, stray, (lead, trail) => {
      const tidied = field.safeParse(`${lead}Ann@Example.com${trail}`);
      fc.pre(tidied.success);
      expect(field.parse(tidied.data)).toBe(tidied.data);
    }),
    SEEDED,
  );
});
