from http import HTTPStatus

from playlode.accounts.guards import get_current_user_id
from playlode.audit.router import OperatorRouter
from playlode.core.idempotency import IdempotencyHeader, run_idempotently
from playlode.core.pagination import PageQuery
from playlode.core.schemas import Acknowledgement, IdPath
from playlode.ledger.queries import get_entry, list_entries
from playlode.ledger.schemas import LedgerItem, LedgerPage, LedgerQuery
from playlode.operator_console import moderation, player_queries, player_search
from playlode.operator_console.player_schemas import (
    AdjustmentRequest,
    DeviceUnlinkRequest,
    PlayerDetail,
    PlayerDevicePage,
    PlayerRenameRequest,
    PlayerSearchQuery,
    PlayerSearchResult,
    PlayerTeamPage,
    StatusChangePage,
    StatusChangeRequest,
    TeamRenameRequest,
)
from playlode.redemptions.schemas import RedemptionPage
from playlode.redemptions.service import list_redemptions
from playlode.referrals.queries import list_friends
from playlode.referrals.schemas import ReferredFriendPage
from playlode.support.queries import list_user_tickets
from playlode.support.schemas import TicketPage

router = OperatorRouter("players")


@router.get("/operator/players")
def search_players(query: PlayerSearchQuery) -> PlayerSearchResult:
    return player_search.search_players(query.search)


@router.get("/operator/players/<id>")
def get_player(path: IdPath) -> PlayerDetail:
    return player_queries.get_player(path.id)


@router.get("/operator/players/<id>/ledger")
def list_player_ledger_entries(path: IdPath, query: LedgerQuery) -> LedgerPage:
    return list_entries(path.id, query)


@router.get("/operator/players/<id>/redemptions")
def list_player_redemptions(path: IdPath, query: PageQuery) -> RedemptionPage:
    return list_redemptions(path.id, query)


@router.get("/operator/players/<id>/tickets")
def list_player_tickets(path: IdPath, query: PageQuery) -> TicketPage:
    return list_user_tickets(path.id, query)


@router.get("/operator/players/<id>/referrals")
def list_player_referrals(path: IdPath, query: PageQuery) -> ReferredFriendPage:
    return list_friends(path.id, query)


@router.get("/operator/players/<id>/devices")
def list_player_devices(path: IdPath, query: PageQuery) -> PlayerDevicePage:
    return player_queries.list_devices(path.id, query)


@router.get("/operator/players/<id>/teams")
def list_player_teams(path: IdPath, query: PageQuery) -> PlayerTeamPage:
    return player_queries.list_teams(path.id, query)


@router.get("/operator/players/<id>/status-changes")
def list_player_status_changes(path: IdPath, query: PageQuery) -> StatusChangePage:
    return player_queries.list_status_changes(path.id, query)


@router.post("/operator/players/<id>/suspend")
def suspend_player(path: IdPath, body: StatusChangeRequest) -> PlayerDetail:
    moderation.suspend_player(get_current_user_id(), path.id, body.reason)
    return player_queries.get_player(path.id)


@router.post("/operator/players/<id>/restore")
def restore_player(path: IdPath, body: StatusChangeRequest) -> PlayerDetail:
    moderation.restore_player(get_current_user_id(), path.id, body.reason)
    return player_queries.get_player(path.id)


@router.post("/operator/players/<id>/rename")
def rename_player(path: IdPath, body: PlayerRenameRequest) -> PlayerDetail:
    moderation.rename_player(path.id, body.display_name)
    return player_queries.get_player(path.id)


@router.post("/operator/players/<id>/unlink-device")
def unlink_device(path: IdPath, body: DeviceUnlinkRequest) -> Acknowledgement:
    moderation.unlink_device(path.id, body.device_id)
    return Acknowledgement()


@router.post("/operator/players/<id>/adjustments", HTTPStatus.CREATED)
def adjust_balance(path: IdPath, header: IdempotencyHeader, body: AdjustmentRequest) -> LedgerItem:
    operator_id = get_current_user_id()
    entry_id = run_idempotently(
        operator_id, header, body, lambda: moderation.adjust_balance(operator_id, path.id, body)
    )
    return get_entry(path.id, entry_id)


@router.post("/operator/teams/<id>/rename")
def rename_team(path: IdPath, body: TeamRenameRequest) -> Acknowledgement:
    moderation.rename_team(path.id, body.name)
    return Acknowledgement()
