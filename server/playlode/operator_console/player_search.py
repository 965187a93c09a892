"""Each select reads a bounded range of one index, however many players there are."""

import sys
from contextlib import suppress

from sqlalchemy import text

from playlode.accounts.models import User
from playlode.core.database import db
from playlode.core.fields import get_email_key, get_nickname_key, normalize_code, normalize_email
from playlode.core.statements import AnySelect
from playlode.operator_console.player_queries import PLAYER_SUMMARY_SELECT
from playlode.operator_console.player_schemas import PlayerSearchResult

MAX_RESULT_COUNT = 30


def search_players(search: str) -> PlayerSearchResult:
    """Return exact matches first. An empty `search` returns the newest accounts."""
    rows_by_id = {
        row.id: row
        for statement in _build_selects(search)
        for row in db.session.execute(statement.limit(MAX_RESULT_COUNT + 1))
    }
    rows = list(rows_by_id.values())
    return PlayerSearchResult(
        items=rows[:MAX_RESULT_COUNT], is_truncated=len(rows) > MAX_RESULT_COUNT
    )


def _build_selects(search: str) -> list[AnySelect]:
    if not search:
        return [PLAYER_SUMMARY_SELECT.order_by(User.created_at.desc())]

    selects: list[AnySelect] = [
        PLAYER_SUMMARY_SELECT.where(User.referral_code == normalize_code(search))
    ]
    # Text that is not a valid address or name cannot match one.
    with suppress(ValueError):
        email_key = get_email_key(normalize_email(search))
        selects.append(PLAYER_SUMMARY_SELECT.where(User.auth_subject == email_key))
    with suppress(ValueError):
        selects.append(_select_by_name_prefix(get_nickname_key(search)))
    return selects


def _select_by_name_prefix(prefix: str) -> AnySelect:
    """Use the bytewise operators of the `text_pattern_ops` index, to both filter and sort by it."""
    return PLAYER_SUMMARY_SELECT.where(
        User.display_name_key.bool_op("~>=~")(prefix),
        User.display_name_key.bool_op("~<~")(prefix + chr(sys.maxunicode)),
    ).order_by(text("display_name_key USING ~<~"))
