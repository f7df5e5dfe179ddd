import { describe, expect, it } from 'vitest';
import { userRecord } from '../../../test/support/records';
import { ROLES } from '../api/people';
import { assignableUsers, canChangeSavedReply, canSee, filtersFor } from './access';

describe.each(ROLES)('the %s role', (role) => {
  const ann = userRecord('ann', { role, groupIds: ['field'] });

  it.each([
    ['in their group', true, 'field', 'bob'],
    ['with no group', true, null, 'bob'],
    ['of their own in another group', true, 'billing', 'ann'],
    ["of a colleague's in another group", role === 'admin', 'billing', 'bob'],
    ['unassigned in another group', role === 'admin', 'billing', null],
  ])('sees a ticket %s: %s', (_where, sees, groupId, assigneeId) => {
    expect(canSee(ann, { groupId, assigneeId })).toBe(sees);
  });

  it('has All open only above agent', () => {
    expect(filtersFor(ann).includes('all_open')).toBe(role !== 'agent');
  });

  it("changes their own saved replies, and others' only as an admin", () => {
    expect(canChangeSavedReply(ann, { authorId: 'ann' })).toBe(true);
    expect(canChangeSavedReply(ann, { authorId: 'bob' })).toBe(role === 'admin');
  });
});

it("offers a group's active users as assignees, or all of them for no group", () => {
  const ann = userRecord('ann', { groupIds: ['field'] });
  const bob = userRecord('bob');
  const gus = userRecord('gus', { groupIds: ['field'], active: false });
  expect(assignableUsers([ann, bob, gus], 'field')).toEqual([ann]);
  expect(assignableUsers([ann, bob, gus], null)).toEqual([ann, bob]);
});
