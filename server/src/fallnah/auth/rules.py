"""Sign-in codes: 20 Crockford base32 characters, which is 100 random bits."""

import re
import secrets
import textwrap

from passlib.hash import hex_sha256

CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 20
CROCKFORD_SUBSTITUTIONS = str.maketrans("OIL", "011")


def generate_code() -> str:
    characters = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
    return "-".join(textwrap.wrap(characters, 4))


def hash_code(code: str) -> str:
    """Return an unsalted, indexable digest that ignores letter case and separators."""
    normalized_code = re.sub(r"[^0-9A-Z]", "", code.upper()).translate(CROCKFORD_SUBSTITUTIONS)
    return str(hex_sha256.hash(normalized_code))
