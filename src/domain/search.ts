const UMLAUT_SPELLINGS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };
/** Letters that Unicode normalisation does not split into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = { đ: 'd', ı: 'i', ł: 'l', ø: 'o', ß: 'ss' };

function replaceLetters(text: string, replacements: Record<string, string>): string {
  return text.replaceAll(/[^ -~]/gu, (letter) => replacements[letter] ?? letter);
}

function removeAccents(text: string): string {
  return replaceLetters(
    text.toLowerCase().normalize('NFD').replaceAll(/\p{M}/gu, ''),
    BASE_LETTERS,
  );
}

/** Returns text in both accent-free spellings, so that `muller` and `mueller` find Müller. */
function buildSearchKey(text: string): string {
  const expandedText = replaceLetters(text.toLowerCase().normalize('NFC'), UMLAUT_SPELLINGS);
  return removeAccents(`${text} ${expandedText}`);
}

/** Returns a predicate that accepts a search key containing every word of query. */
function buildSearchPredicate(query: string): (searchKey: string) => boolean {
  const spellingsByWord = query.split(/\s+/).map((word) => buildSearchKey(word).split(' '));
  return (searchKey) =>
    spellingsByWord.every((spellings) =>
      spellings.some((spelling) => searchKey.includes(spelling)),
    );
}

/** Returns a function that filters items by a query. It builds the search keys on first use. */
export function createSearch<Item>(
  items: Item[],
  getText: (item: Item) => string,
): (query: string) => Item[] {
  const searchKeys: string[] = [];
  return (query) => {
    if (query.trim() === '') {
      return items;
    }
    const matchesQuery = buildSearchPredicate(query);
    return items.filter((item, index) => {
      searchKeys[index] ??= buildSearchKey(getText(item));
      return matchesQuery(searchKeys[index]);
    });
  };
}
