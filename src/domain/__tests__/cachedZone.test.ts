import { IANAZone } from 'luxon';

import { CachedZone } from '../cachedZone';

it.each([
  ['2027-03-27T23:59:59Z', 60],
  ['2027-03-28T00:59:59Z', 60],
  ['2027-03-28T01:00:00Z', 120],
  ['2027-03-29T00:00:00Z', 120],
  ['2027-10-31T00:59:59Z', 120],
  ['2027-10-31T01:00:00Z', 60],
])('gives %s in Berlin an offset of %i minutes', (instant, expectedOffset) => {
  expect(new CachedZone('Europe/Berlin').offset(Date.parse(instant))).toBe(expectedOffset);
});

it('does not repeat the look-up for another instant of the same day', () => {
  const zone = new CachedZone('Europe/Berlin');
  zone.offset(Date.parse('2027-05-03T08:00:00Z'));
  const offsetSpy = jest.spyOn(IANAZone.prototype, 'offset');

  zone.offset(Date.parse('2027-05-03T15:30:00Z'));

  expect(offsetSpy).not.toHaveBeenCalled();
});
