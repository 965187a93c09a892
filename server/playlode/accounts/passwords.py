import secrets
import unicodedata

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

# Argon2id with 19 MiB of memory and two passes.
_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)
_UNMATCHABLE_HASH = _hasher.hash(secrets.token_hex())


def hash_password(password: str) -> str:
    return _hasher.hash(_normalize_password(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Take the same time without a hash, so that timing does not reveal an unknown address."""
    try:
        return _hasher.verify(password_hash or _UNMATCHABLE_HASH, _normalize_password(password))
    except VerifyMismatchError:
        return False


def _normalize_password(password: str) -> str:
    """Keyboards differ in how they compose accented letters."""
    return unicodedata.normalize("NFC", password)
