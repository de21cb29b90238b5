import hashlib
import re
import secrets

IBAN_PATTERN = re.compile(r"DE[0-9]{20}|(?!DE)[A-Z]{2}[0-9]{2}[A-Z0-9]{11,30}")


def normalize_iban(text: str) -> str:
    """Return text in upper case, without separators and without a leading `IBAN` label."""
    return re.sub(r"\W", "", text).upper().removeprefix("IBAN")


def is_valid_iban(iban: str) -> bool:
    """Check the format and the ISO 7064 MOD 97-10 checksum of a normalized IBAN."""
    if not IBAN_PATTERN.fullmatch(iban):
        return False
    digits = "".join(str(int(character, 36)) for character in iban[4:] + iban[:4])
    return int(digits) % 97 == 1


def generate_site_token() -> str:
    return secrets.token_urlsafe(24)


def hash_site_token(qr_token: str) -> str:
    return hashlib.sha256(qr_token.encode()).hexdigest()
