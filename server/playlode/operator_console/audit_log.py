"""Formats the audit log. Entries store ids, which are resolved to their current names."""

from uuid import UUID

from sqlalchemy import bindparam, literal, select, union_all

from playlode.accounts.models import User
from playlode.arenas.models import Arena, Team
from playlode.audit.models import AuditEntry
from playlode.core.database import db
from playlode.core.pagination import PageQuery, fetch_page
from playlode.core.statements import AnySelect
from playlode.daily_tasks.models import Task
from playlode.draws.models import Draw
from playlode.drops.models import Drop
from playlode.games.models import Game
from playlode.operator_console.player_queries import DISPLAY_NAME
from playlode.operator_console.schemas import AuditItem, AuditPage, AuditTarget, AuditTargetKind
from playlode.recurrence.models import ScheduledContent, Series
from playlode.redemptions.models import CatalogueItem, Redemption
from playlode.support.models import SupportTicket

ACTION_DESCRIPTIONS = {
    "suspendPlayer": "suspended",
    "restorePlayer": "restored",
    "renamePlayer": "renamed the player now called",
    "adjustBalance": "adjusted the balance of",
    "unlinkDevice": "unlinked a device from",
    "renameTeam": "renamed the team now called",
    "approveRedemption": "approved a request from",
    "takeOverRedemption": "took over a request from",
    "rejectRedemption": "rejected a request from",
    "payRedemption": "paid a request from",
    "correctRedemptionReference": "corrected the code or reference sent to",
    "answerTicket": "answered a ticket from",
    "closeTicket": "closed a ticket from",
    "reopenTicket": "reopened a ticket from",
    "createGame": "added the game",
    "updateGame": "edited the game",
    "createTask": "added the task",
    "updateTask": "edited the task",
    "cancelTask": "cancelled the task",
    "updateTaskSeries": "edited the repeating task",
    "stopTaskSeries": "stopped repeating the task",
    "createDrop": "added the drop",
    "updateDrop": "edited the drop",
    "cancelDrop": "cancelled the drop",
    "updateDropSeries": "edited the repeating drop",
    "stopDropSeries": "stopped repeating the drop",
    "createDraw": "added the draw",
    "updateDraw": "edited the draw",
    "cancelDraw": "cancelled the draw",
    "updateDrawSeries": "edited the repeating draw",
    "stopDrawSeries": "stopped repeating the draw",
    "createArena": "added the arena",
    "updateArena": "edited the arena",
    "cancelArena": "cancelled the arena",
    "updateArenaSeries": "edited the repeating arena",
    "stopArenaSeries": "stopped repeating the arena",
    "createCatalogueItem": "added the reward",
    "updateCatalogueItem": "edited the reward",
}
"""By the operation id of each operator route that writes."""

_REMOVED_ACTION_DESCRIPTION = "changed"


def _select_owner_names(model: type[Redemption | SupportTicket]) -> AnySelect:
    return select(model.id, DISPLAY_NAME).join_from(model, User, User.id == model.user_id)


def _select_series_names(model: type[ScheduledContent], name_field: str) -> AnySelect:
    name = Series.next_terms[name_field].as_string()
    return select(Series.id, name).where(Series.content_table == model.__tablename__)


_NAME_SELECTS: list[tuple[AuditTargetKind, AnySelect]] = [
    (AuditTargetKind.PLAYER, select(User.id, DISPLAY_NAME.label("name"))),
    (AuditTargetKind.TEAM, select(Team.id, Team.name)),
    (AuditTargetKind.REDEMPTION, _select_owner_names(Redemption)),
    (AuditTargetKind.TICKET, _select_owner_names(SupportTicket)),
    (AuditTargetKind.GAME, select(Game.id, Game.title)),
    (AuditTargetKind.TASK, select(Task.id, Task.title)),
    (AuditTargetKind.TASK, _select_series_names(Task, "title")),
    (AuditTargetKind.DROP, select(Drop.id, Drop.title)),
    (AuditTargetKind.DROP, _select_series_names(Drop, "title")),
    (AuditTargetKind.DRAW, select(Draw.id, Draw.prize_title)),
    (AuditTargetKind.DRAW, _select_series_names(Draw, "prizeTitle")),
    (AuditTargetKind.ARENA, select(Arena.id, Arena.name)),
    (AuditTargetKind.ARENA, _select_series_names(Arena, "name")),
    (AuditTargetKind.REWARD, select(CatalogueItem.id, CatalogueItem.name)),
]
_TARGETS = union_all(
    *(names.add_columns(literal(kind.value).label("kind")) for kind, names in _NAME_SELECTS)
).subquery()
_TARGETS_SELECT = select(_TARGETS).where(_TARGETS.c.id.in_(bindparam("target_ids")))

_ENTRY_SELECT = select(
    AuditEntry.__table__,
    DISPLAY_NAME.label("operator_name"),
    User.avatar_key.label("operator_avatar_key"),
).join_from(AuditEntry, User)


def list_entries(query: PageQuery) -> AuditPage:
    page = fetch_page(_ENTRY_SELECT, [AuditEntry.id], query)
    targets = _get_targets_by_id([row.target_id for row in page.items])
    items = [
        AuditItem(
            **row._asdict(),
            description=ACTION_DESCRIPTIONS.get(row.action, _REMOVED_ACTION_DESCRIPTION),
            target=targets.get(row.target_id),
        )
        for row in page.items
    ]
    return AuditPage(items=items, next_cursor=page.next_cursor)


def _get_targets_by_id(target_ids: list[UUID | None]) -> dict[UUID, AuditTarget]:
    rows = db.session.execute(_TARGETS_SELECT, {"target_ids": target_ids})
    return {row.id: AuditTarget.model_validate(row) for row in rows}
