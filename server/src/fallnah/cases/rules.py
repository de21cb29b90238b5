import datetime as dt
import unicodedata
from collections.abc import Iterable
from itertools import pairwise

UMLAUT_SPELLINGS = str.maketrans({"ä": "ae", "ö": "oe", "ü": "ue"})
# These letters have no Unicode decomposition into a base letter and an accent.
BASE_LETTERS = str.maketrans("ıłøđ", "ilod")


def find_overlap_date(periods: Iterable[tuple[dt.date, dt.date]]) -> dt.date | None:
    """Return the first date that two periods share. A period includes both of its dates."""
    for (_, end_date), (next_start_date, _) in pairwise(sorted(periods)):
        if next_start_date <= end_date:
            return next_start_date
    return None


def remove_accents(text: str) -> str:
    characters = unicodedata.normalize("NFKD", text).translate(BASE_LETTERS)
    return "".join(character for character in characters if not unicodedata.combining(character))


def build_search_spellings(text: str) -> set[str]:
    """Return `muller` and `mueller` for `Müller`."""
    folded_text = unicodedata.normalize("NFC", text.casefold())
    return {remove_accents(folded_text), remove_accents(folded_text.translate(UMLAUT_SPELLINGS))}


def matches_search(text: str, search: str) -> bool:
    """Return whether text contains every word of search, ignoring case and accents."""
    searchable_text = " ".join(build_search_spellings(text))
    return all(
        any(spelling in searchable_text for spelling in build_search_spellings(word))
        for word in search.split()
    )
