"""Starting a game session, paying for it, and its receipt."""

from uuid import UUID, uuid4

from sqlalchemy import update

from playlode.accounts.users import lock_user, require_active
from playlode.core.clock import get_day_start
from playlode.core.database import db, get_own_row, get_row
from playlode.core.dependencies import get_current_time
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import ConflictError, NotFoundError
from playlode.daily_tasks.activity import record_task_activity
from playlode.daily_tasks.models import TaskKind
from playlode.daily_tasks.queries import list_play_tasks
from playlode.earnings.service import Earner, grant_earned_xp, lock_earner
from playlode.games import rules
from playlode.games.models import Game, GameSession
from playlode.games.queries import LISTING_BY_ID_SELECT
from playlode.games.schemas import (
    GameListing,
    GameReceipt,
    GameSessionSubmission,
    GameSessionTerms,
    GameTaskProgress,
)
from playlode.ledger.models import LedgerSource
from playlode.ledger.service import Posting


def start_session(user_id: UUID, game_id: UUID) -> UUID:
    """End the user's running session too, so that no second is counted for two sessions."""
    require_active(lock_user(user_id))
    now = get_current_time()
    game = get_row(Game, game_id)
    if not game.active:
        raise ConflictError(ErrorCode.GAME_INACTIVE, f"game_id={game_id} is not active")

    db.session.execute(
        update(GameSession).filter_by(user_id=user_id, ended_at=None).values(ended_at=now)
    )
    session = GameSession(
        id=uuid4(),
        user_id=user_id,
        game_id=game_id,
        xp_per_minute=game.xp_per_minute,
        daily_xp_cap=game.daily_xp_cap,
        started_at=now,
    )
    db.session.add(session)
    return session.id


def get_session_terms(user_id: UUID, session_id: UUID) -> GameSessionTerms:
    session = get_own_row(GameSession, session_id, user_id)
    listing = _get_listing_on_session_day(session)
    return GameSessionTerms(
        game_session_id=session.id,
        game_title=listing.title,
        game_url=listing.url,
        xp_per_minute=session.xp_per_minute,
        daily_xp_cap=session.daily_xp_cap,
        xp_earned_today=listing.xp_earned_today,
        min_paid_seconds=rules.MIN_PAID_SECONDS,
        max_counted_seconds=rules.MAX_COUNTED_SECONDS,
    )


def submit_session(user_id: UUID, submission: GameSessionSubmission) -> GameReceipt:
    """A repeated submission changes nothing and returns the stored receipt."""
    earner = lock_earner(user_id)
    session = get_own_row(GameSession, submission.game_session_id, user_id)
    if session.submitted_at is None:
        _apply_submission(earner, session, submission)
    return _build_receipt(session)


def get_receipt(user_id: UUID, session_id: UUID) -> GameReceipt:
    session = get_own_row(GameSession, session_id, user_id)
    if session.submitted_at is None:
        raise NotFoundError(f"game_session_id={session_id} has not been submitted")
    return _build_receipt(session)


def _apply_submission(
    earner: Earner, session: GameSession, submission: GameSessionSubmission
) -> None:
    now = get_current_time()
    expires_at = session.started_at + rules.SUBMISSION_WINDOW
    if now > expires_at:
        raise ConflictError(
            ErrorCode.GAME_SESSION_EXPIRED, f"now={now} is after expires_at={expires_at}"
        )

    listing = _get_listing_on_session_day(session)
    session.submitted_at = now
    session.ended_at = session.ended_at or now
    session.played_seconds = submission.played_seconds
    session.counted_seconds = rules.calculate_counted_seconds(
        submission.played_seconds, session.ended_at - session.started_at
    )
    session.score = submission.score
    session.is_personal_best = submission.score > listing.best_score
    session.xp_granted = rules.apply_daily_cap(
        session_xp=rules.calculate_session_xp(session.counted_seconds, session.xp_per_minute),
        day_xp=listing.xp_earned_today,
        daily_xp_cap=session.daily_xp_cap,
    )

    day = session.started_at.date()
    record_task_activity(session.user_id, day, TaskKind.PLAY_MINUTES, session.counted_seconds)
    if session.xp_granted > 0:
        posting = Posting(
            amount=session.xp_granted,
            source=LedgerSource.GAME,
            event_key=f"game:{session.id}",
            description=listing.title,
            ref_id=session.id,
        )
        grant_earned_xp(earner, posting, now, score_date=day)


def _build_receipt(session: GameSession) -> GameReceipt:
    tasks = list_play_tasks(session.user_id, session.started_at.date())
    return GameReceipt(
        game_session_id=session.id,
        game_id=session.game_id,
        game_title=get_row(Game, session.game_id).title,
        started_at=session.started_at,
        played_seconds=session.played_seconds,
        counted_seconds=session.counted_seconds,
        min_paid_seconds=rules.MIN_PAID_SECONDS,
        max_counted_seconds=rules.MAX_COUNTED_SECONDS,
        xp_per_minute=session.xp_per_minute,
        daily_xp_cap=session.daily_xp_cap,
        xp_before_cap=rules.calculate_session_xp(session.counted_seconds, session.xp_per_minute),
        xp_granted=session.xp_granted,
        score=session.score,
        is_personal_best=session.is_personal_best,
        tasks=[GameTaskProgress.model_validate(task) for task in tasks],
    )


def _get_listing_on_session_day(session: GameSession) -> GameListing:
    parameters = {
        "user_id": session.user_id,
        "game_id": session.game_id,
        "day_start": get_day_start(session.started_at.date()),
    }
    return GameListing.model_validate(db.session.execute(LISTING_BY_ID_SELECT, parameters).one())
