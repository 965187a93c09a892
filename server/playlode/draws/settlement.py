"""Prizes, notifications and refunds of closed or cancelled draws. Each function is idempotent."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update

from playlode.accounts.models import User
from playlode.accounts.users import lock_user, lock_users
from playlode.core.database import db, get_row, lock_row
from playlode.core.dependencies import get_current_time
from playlode.draws.models import Draw, DrawEntry, DrawState
from playlode.draws.selection import WinningEntry, find_winning_entry
from playlode.draws.service import broadcast_draw
from playlode.ledger.models import Currency, LedgerSource
from playlode.ledger.service import Posting, post_entries, post_entry
from playlode.notifications.models import NotificationKind
from playlode.notifications.service import NotificationContent, notify_user, notify_users

NOTIFICATION_BATCH_SIZE = 5_000


def publish_result(draw_id: UUID) -> None:
    """Select the winner of a closed draw, credit the prize and publish the seed."""
    draw = get_row(Draw, draw_id)
    winning_entry = find_winning_entry(draw)
    if winning_entry is not None:
        lock_user(winning_entry.user_id)
        if find_winning_entry(draw) != winning_entry:
            # An account's status changed before the lock was granted. The next run selects again.
            return
    draw = lock_row(Draw, draw_id)
    if draw.state is not DrawState.CLOSED:
        return

    now = get_current_time()
    draw.state = DrawState.DRAWN
    draw.ended_at = now
    if winning_entry is not None:
        _award_prize(draw, winning_entry, now)
    broadcast_draw(draw, now)


def notify_entrant_batch(draw_id: UUID) -> None:
    """Notify the next `NOTIFICATION_BATCH_SIZE` entrants that they have not won."""
    draw = get_row(Draw, draw_id)
    entries = db.session.execute(
        select(DrawEntry.id, DrawEntry.user_id)
        .where(DrawEntry.draw_id == draw_id, ~DrawEntry.is_settled)
        .limit(NOTIFICATION_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    ).all()
    entry_ids = [entry.id for entry in entries]
    db.session.execute(update(DrawEntry).where(DrawEntry.id.in_(entry_ids)).values(is_settled=True))

    if draw.winning_number is None:
        body = "No entry was eligible, so there is no winner."
    else:
        body = f"Not this time: entry #{draw.winning_number:,} won. You can check the result."
    content = _build_notification(draw, f"{draw.prize_title} has been drawn", body)
    notify_users([entry.user_id for entry in entries], content, get_current_time())


def refund_entries(entry_ids: Sequence[UUID]) -> None:
    """Return the tickets that users paid into cancelled draws."""
    users_by_id = lock_users(select(DrawEntry.user_id).where(DrawEntry.id.in_(entry_ids)))
    entries = db.session.execute(
        update(DrawEntry)
        .where(DrawEntry.id.in_(entry_ids), ~DrawEntry.is_settled)
        .values(is_settled=True)
        .returning(DrawEntry.draw_id, DrawEntry.user_id, DrawEntry.count)
    )
    entry_counts_by_draw_id: dict[UUID, dict[User, int]] = defaultdict(dict)
    for draw_id, user_id, entry_count in entries:
        entry_counts_by_draw_id[draw_id][users_by_id[user_id]] = entry_count
    for draw_id, entry_counts in entry_counts_by_draw_id.items():
        _refund_entrants(get_row(Draw, draw_id), entry_counts)


def _refund_entrants(draw: Draw, entry_counts_by_locked_user: Mapping[User, int]) -> None:
    now = get_current_time()
    title = f"{draw.prize_title} was cancelled"
    postings = {
        user: Posting(
            amount=entry_count * draw.ticket_cost,
            currency=Currency.TICKET,
            source=LedgerSource.REFUND,
            event_key=f"drawRefund:{draw.id}",
            description=title,
            ref_id=draw.id,
        )
        for user, entry_count in entry_counts_by_locked_user.items()
    }
    post_entries(postings, now)
    content = _build_notification(draw, title, "Your tickets are back in your wallet.")
    notify_users([user.id for user in postings], content, now)


def _award_prize(locked_draw: Draw, winning_entry: WinningEntry, now: datetime) -> None:
    """The caller holds the winner's lock."""
    winner = get_row(User, winning_entry.user_id)
    locked_draw.winner_id = winner.id
    locked_draw.winning_number = winning_entry.number
    locked_draw.attempt_count = winning_entry.attempt + 1

    prizes = {Currency.XP: locked_draw.prize_xp, Currency.TICKET: locked_draw.prize_tickets}
    for currency, amount in prizes.items():
        if amount:
            posting = Posting(
                amount=amount,
                currency=currency,
                source=LedgerSource.DRAW,
                event_key=f"drawPrize:{locked_draw.id}",
                description=f"Won {locked_draw.prize_title}",
                ref_id=locked_draw.id,
            )
            post_entry(winner, posting, now)

    db.session.execute(
        update(DrawEntry)
        .filter_by(user_id=winner.id, draw_id=locked_draw.id)
        .values(is_settled=True)
    )
    body = f"Your entry #{winning_entry.number:,} was drawn. The prize is in your wallet."
    content = _build_notification(locked_draw, f"You won {locked_draw.prize_title}!", body)
    notify_user(winner.id, content, now)


def _build_notification(draw: Draw, title: str, body: str) -> NotificationContent:
    return NotificationContent(
        kind=NotificationKind.DRAW_RESULT, title=title, body=body, ref_id=draw.id
    )
