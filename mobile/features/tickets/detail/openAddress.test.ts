import { callAddress, mailAddress } from './openAddress';

test.each([
  ['+49 30 1234-567', 'tel:+49301234567'],
  ['(555) 010.2030 ext. 12', 'tel:5550102030'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['(+351) 21 000 0000', 'tel:+351210000000'],
  ['(0)30 1234', 'tel:0301234'],
  ['Mobile: ０９０-1234, or 030 999', 'tel:0901234'],
])('%s dials %s', (typed, address) => {
  expect(callAddress(typed)).toBe(address);
});

test("an address can't add fields to the mail that it opens", () => {
  expect(mailAddress('a?cc=b&x@example.com')).toBe('mailto:a%3Fcc%3Db%26x@example.com');
});
