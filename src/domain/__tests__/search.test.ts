import { createSearch } from '../search';

it.each([
  ['muller', 'Müller'],
  ['Mueller', 'Müller'],
  ['Müller', 'Mueller'],
  ['yilmaz', 'Yılmaz'],
  ['lucja', 'Łucja'],
  [' nowak  fam ', 'Familie Nowak'],
  ['', 'Nowak'],
])('finds with "%s" the name %s', (query, name) => {
  expect(createSearch([name], String)(query)).toEqual([name]);
});

it('requires every word of the query', () => {
  expect(createSearch(['Familie Nowak'], String)('familie müller')).toEqual([]);
});

it('builds the search key of an item once for all queries', () => {
  const getText = jest.fn((name: string) => name);
  const searchNames = createSearch(['Müller', 'Nowak'], getText);

  const results = ['', 'm', 'no'].map((query) => searchNames(query));

  expect(results).toEqual([['Müller', 'Nowak'], ['Müller'], ['Nowak']]);
  expect(getText).toHaveBeenCalledTimes(2);
});
