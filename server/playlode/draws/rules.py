import hmac
from uuid import UUID

SEED_BYTE_COUNT = 32


def select_winning_number(seed: bytes, draw_id: UUID, total_entry_count: int, attempt: int) -> int:
    """Return a number from 1 to `total_entry_count`. The app repeats this published formula."""
    digest = hmac.digest(seed, f"{draw_id}:{total_entry_count}:{attempt}".encode(), "sha256")
    return 1 + int.from_bytes(digest, "big") % total_entry_count
