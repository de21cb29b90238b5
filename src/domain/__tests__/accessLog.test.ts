import type { Schemas } from '../types';

import { groupAccesses, splitByDay } from '../accessLog';

function buildAccess(
  fields: Partial<Schemas['AccessLogResponse']> = {},
): Schemas['AccessLogResponse'] {
  return {
    action: 'view',
    at: '2027-01-14T12:00:40Z',
    caseId: 'case',
    displayName: 'Lena Brandt',
    id: 'access',
    receivedAt: null,
    userId: 'worker',
    ...fields,
  };
}

it('merges the rows of one user, action and minute', () => {
  expect(groupAccesses([buildAccess(), buildAccess({ at: '2027-01-14T12:00:00Z' })])).toHaveLength(
    1,
  );
});

it.each([{ userId: 'manager' }, { action: 'edit' as const }, { at: '2027-01-14T11:59:59Z' }])(
  'keeps a row with %j separate',
  (fields) => {
    expect(groupAccesses([buildAccess(), buildAccess(fields)])).toHaveLength(2);
  },
);

it.each([
  [null, false],
  ['2027-01-14T12:00:41Z', false],
  ['2027-01-14T12:05:39Z', false],
  ['2027-01-14T12:05:40Z', true],
])('sets isOffline for receivedAt %s to %s', (receivedAt, expected) => {
  expect(groupAccesses([buildAccess({ receivedAt })])[0].isOffline).toBe(expected);
});

it('treats a late report as online if the server saw the user in that minute', () => {
  const accesses = [buildAccess({ receivedAt: '2027-01-14T18:00:00Z' }), buildAccess()];

  expect(groupAccesses(accesses)).toMatchObject([{ isOffline: false }]);
});

it('splits days in the organisation’s time zone', () => {
  const accesses = [
    buildAccess({ at: '2027-01-13T23:00:00Z' }),
    buildAccess({ at: '2027-01-13T22:59:00Z' }),
  ];

  expect(splitByDay(groupAccesses(accesses)).map(({ date }) => date)).toEqual([
    '2027-01-14',
    '2027-01-13',
  ]);
});
