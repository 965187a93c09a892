from playlode.ledger.models import LedgerSource

BONUS_THRESHOLD_XP = 100
BONUS_XP = 200
PERK_PERCENT = 5
PERK_SOURCES = (LedgerSource.GAME, LedgerSource.TASK, LedgerSource.MINING)


def calculate_perk(source: LedgerSource, xp_amount: int) -> int:
    return xp_amount * PERK_PERCENT // 100 if source in PERK_SOURCES else 0
