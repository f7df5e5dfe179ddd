import { initialsOf } from './initials';

test.each([
  ['ann van der Berg', 'AB'],
  ['  Cher ', 'C'],
  ['🦊 Zoë (Fox)', 'ZF'],
  ['👩‍🔧', ''],
  ['e\u0301mile Zola', 'E\u0301Z'],
  ['𠮷田 太郎', '𠮷太'],
  ['ليلى حداد', 'ل'],
])('the initials of %p are %p', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
