import { withNamePlaceholder } from './withNamePlaceholder';

it.each([
  ['Hello Ann, thanks Ann', 'Ann', 'Hello {{name}}, thanks {{name}}'],
  ['Ann: your Annual check is due', 'Ann', '{{name}}: your Annual check is due'],
  ['Dear A. (Sam) Roy', 'A. (Sam) Roy', 'Dear {{name}}'],
  ['Hello there', null, 'Hello there'],
])('saves "%s", written to %s, as "%s"', (text, name, saved) => {
  expect(withNamePlaceholder(text, name)).toBe(saved);
});
