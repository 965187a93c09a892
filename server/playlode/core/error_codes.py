from enum import StrEnum, auto


class ErrorCode(StrEnum):
    """Why a request was refused. The app maps each value to the words that the player reads."""

    # Any request
    VALIDATION_FAILED = auto()
    NOT_FOUND = auto()
    BAD_REQUEST = auto()
    PAYLOAD_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    IDEMPOTENCY_KEY_REUSED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()

    # Accounts
    TOKEN_INVALID = auto()
    CREDENTIALS_INVALID = auto()
    TOO_MANY_ATTEMPTS = auto()
    CODE_INCORRECT = auto()
    CODE_EXPIRED = auto()
    CODE_RESEND_TOO_SOON = auto()
    VERIFICATION_EXPIRED = auto()
    DISPLAY_NAME_TAKEN = auto()
    REFERRAL_CODE_UNKNOWN = auto()
    REFERRAL_CODE_OWN = auto()
    DEVICE_LIMIT_REACHED = auto()
    ACCOUNT_SUSPENDED = auto()
    ACCOUNT_PENDING_DELETION = auto()
    OPERATOR_REQUIRED = auto()
    OPERATOR_NOT_ELIGIBLE = auto()
    LAST_OPERATOR = auto()
    PLAYER_STATUS_CHANGED = auto()

    # Earning
    ALREADY_CLAIMED = auto()
    CLAIM_EXPIRED = auto()
    MINING_IN_PROGRESS = auto()
    MINING_NOT_FINISHED = auto()
    GAME_INACTIVE = auto()
    GAME_SESSION_EXPIRED = auto()
    TASK_INCOMPLETE = auto()

    # Prizes and arenas
    DROP_EXHAUSTED = auto()
    DROP_NOT_LIVE = auto()
    DRAW_CLOSED = auto()
    ENTRY_LIMIT_EXCEEDED = auto()
    ARENA_CLOSED = auto()
    ALREADY_IN_TEAM = auto()
    TEAM_FULL = auto()
    TEAM_NAME_TAKEN = auto()

    # Spending
    INSUFFICIENT_XP = auto()
    INSUFFICIENT_TICKETS = auto()
    ITEM_UNAVAILABLE = auto()
    PRICE_CHANGED = auto()
    REDEMPTION_ALREADY_PENDING = auto()
    REDEMPTION_STATE_CHANGED = auto()
    REDEMPTION_ASSIGNED_ELSEWHERE = auto()
    PLAYER_NOT_ACTIVE = auto()

    # Support
    TICKET_CLOSED = auto()
    TICKET_LIMIT_REACHED = auto()

    # Content
    CONTENT_ENDED = auto()
    CONTENT_IN_USE = auto()
    QUANTITY_BELOW_CLAIMS = auto()
    DRAW_HAS_ENTRIES = auto()
    TEAM_SIZE_BELOW_MEMBERS = auto()
