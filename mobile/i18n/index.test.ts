import { t } from '.';

test('only a sentence that starts with a right-to-left name is marked as left to right', () => {
  expect(t('team.deactivated', { name: 'דנה' })).toBe('\u200eדנה is deactivated.');
  expect(t('team.deactivated', { name: 'Dana' })).toBe('Dana is deactivated.');
});
