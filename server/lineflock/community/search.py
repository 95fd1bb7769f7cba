"""Substring search of titles that ignores case and accents.

Every suffix of each title word is indexed, so a substring search is a prefix lookup. A trigram
index could not serve queries of one or two characters, which are whole words in many languages.
"""

import unicodedata

from sqlalchemy import ARRAY, ColumnElement, Text, cast, delete, exists, func, insert, true
from sqlalchemy.dialects.postgresql import TSQUERY

from lineflock.community.models import SearchEntry
from lineflock.database import db
from lineflock.drawings.models import Drawing, Visibility

# Characters that Unicode does not decompose to the ones that people type for them.
REPLACEMENTS = str.maketrans(
    {
        "æ": "ae",
        "đ": "d",
        "ħ": "h",
        "ł": "l",
        "ø": "o",
        "œ": "oe",
        "\N{LATIN SMALL LETTER DOTLESS I}": "i",
        "\N{LEFT SINGLE QUOTATION MARK}": "'",
        "\N{RIGHT SINGLE QUOTATION MARK}": "'",
        "\N{LEFT DOUBLE QUOTATION MARK}": '"',
        "\N{RIGHT DOUBLE QUOTATION MARK}": '"',
        "\N{VARIATION SELECTOR-16}": "",
        "\N{ZERO WIDTH SPACE}": "",
    }
)


def extract_words(text: str) -> list[str]:
    folded = unicodedata.normalize("NFKD", text).casefold().translate(REPLACEMENTS)
    return "".join(char for char in folded if not unicodedata.combining(char)).split()


def update_search_entry(drawing: Drawing) -> None:
    """Call after the title or visibility of the locked `drawing` changes."""
    db.session.execute(delete(SearchEntry).where(SearchEntry.drawing_id == drawing.id))
    if drawing.visibility is not Visibility.COMMUNITY:
        return
    suffixes = [word[index:] for word in extract_words(drawing.title) for index in range(len(word))]
    vector = func.array_to_tsvector(cast(suffixes, ARRAY(Text)))
    db.session.execute(insert(SearchEntry).values(drawing_id=drawing.id, title_suffixes=vector))


def build_search_condition(query: str) -> ColumnElement[bool]:
    """Match the drawings whose title contains every word of `query`."""
    words = extract_words(query)
    if not words:
        return true()
    prefixes = " & ".join(f"{quote_lexeme(word)}:*" for word in words)
    return exists().where(
        SearchEntry.drawing_id == Drawing.id,
        SearchEntry.title_suffixes.bool_op("@@")(cast(prefixes, TSQUERY)),
    )


def quote_lexeme(word: str) -> str:
    escaped = word.replace("\\", "\\\\").replace("'", "''")
    return f"'{escaped}'"
