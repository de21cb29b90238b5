import { buildSearchKey, buildSearchPredicate } from '../search';

it.each([
  ['muller', 'Müller'],
  ['Mueller', 'Müller'],
  ['Müller', 'Mueller'],
  ['yilmaz', 'Yılmaz'],
  ['lucja', 'Łucja'],
  [' nowak  fam ', 'Familie Nowak'],
  ['', 'Nowak'],
])('finds with "%s" the name %s', (query, name) => {
  expect(buildSearchPredicate(query)(buildSearchKey(name))).toBe(true);
});

it('requires every word of the query', () => {
  expect(buildSearchPredicate('familie müller')(buildSearchKey('Familie Nowak'))).toBe(false);
});
