import { expect, it } from 'vitest';
import { fillSavedReply } from './customers';

it.each([
  ['Hello {{name}}, and bye {{ Name }}.', 'Casey', 'Hello Casey, and bye Casey.'],
  ['Hello {{name}},', null, 'Hello,'],
  ['Hello {{name}},', 'Ca$& Co', 'Hello Ca$& Co,'],
])('fills "%s" with the name %j', (body, name, filled) => {
  expect(fillSavedReply(body, { name })).toBe(filled);
});
