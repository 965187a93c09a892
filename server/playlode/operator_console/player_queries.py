from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.orm import aliased

from playlode.accounts.models import DeviceLink, SignIn, StatusChange, User
from playlode.accounts.queries import PUBLIC_DISPLAY_NAME
from playlode.arenas.models import Arena, Team, TeamMember
from playlode.core.database import db
from playlode.core.errors import RowNotFoundError
from playlode.core.pagination import PageQuery, fetch_page
from playlode.core.statements import USER_ID, select_json_array
from playlode.operator_console.player_schemas import (
    MAX_ADJUSTMENT_AMOUNT,
    PlayerDetail,
    PlayerDevicePage,
    PlayerTeamPage,
    StatusChangePage,
)
from playlode.referrals.queries import get_referral_summary

DISPLAY_NAME = func.coalesce(User.display_name, PUBLIC_DISPLAY_NAME)
"""The name that operators see: unlike the public one, it stays until erasure."""

PLAYER_SUMMARY_SELECT = select(
    User.id,
    DISPLAY_NAME.label("display_name"),
    User.email,
    User.avatar_key,
    User.role,
    User.status,
    User.xp_balance,
)
_DETAIL_SELECT = PLAYER_SUMMARY_SELECT.add_columns(
    User.ticket_balance,
    User.referral_code,
    User.referred_by_id,
    User.suspension_reason,
    User.created_at,
    User.erases_at,
).where(User.id == USER_ID)

_OtherLink = aliased(DeviceLink)
_OTHER_PLAYERS_SELECT = (
    PLAYER_SUMMARY_SELECT.join(_OtherLink, _OtherLink.user_id == User.id)
    .where(_OtherLink.device_id == DeviceLink.device_id, _OtherLink.user_id != DeviceLink.user_id)
    .order_by(_OtherLink.created_at, _OtherLink.user_id)
    .correlate(DeviceLink)
)
_IS_SIGNED_IN = exists().where(
    SignIn.user_id == DeviceLink.user_id, SignIn.device_id == DeviceLink.device_id
)
_DEVICE_SELECT = select(
    DeviceLink.device_id.label("id"),
    DeviceLink.created_at,
    _IS_SIGNED_IN.label("is_signed_in"),
    select_json_array(_OTHER_PLAYERS_SELECT).label("other_players"),
)
_TEAM_SELECT = (
    select(Team.id, Team.name, Team.member_count, Arena.name.label("arena_name"), Arena.week_start)
    .join_from(TeamMember, Team)
    .join(Arena, Arena.id == Team.arena_id)
)
_STATUS_CHANGE_SELECT = select(
    StatusChange.__table__, DISPLAY_NAME.label("operator_name")
).join_from(StatusChange, User, User.id == StatusChange.operator_id)


def get_player(user_id: UUID) -> PlayerDetail:
    row = db.session.execute(_DETAIL_SELECT, {"user_id": user_id}).first()
    if row is None:
        raise RowNotFoundError(User, user_id)
    referrer_select = PLAYER_SUMMARY_SELECT.where(User.id == row.referred_by_id)
    return PlayerDetail(
        **row._asdict(),
        referrer=db.session.execute(referrer_select).first(),
        referrals=get_referral_summary(user_id),
        max_adjustment_amount=MAX_ADJUSTMENT_AMOUNT,
    )


def list_devices(user_id: UUID, query: PageQuery) -> PlayerDevicePage:
    statement = _DEVICE_SELECT.where(DeviceLink.user_id == user_id)
    sort_columns = [DeviceLink.created_at, DeviceLink.device_id]
    return PlayerDevicePage.model_validate(fetch_page(statement, sort_columns, query))


def list_teams(user_id: UUID, query: PageQuery) -> PlayerTeamPage:
    statement = _TEAM_SELECT.where(TeamMember.user_id == user_id)
    sort_columns = [TeamMember.joined_at, TeamMember.arena_id]
    return PlayerTeamPage.model_validate(fetch_page(statement, sort_columns, query))


def list_status_changes(user_id: UUID, query: PageQuery) -> StatusChangePage:
    statement = _STATUS_CHANGE_SELECT.where(StatusChange.user_id == user_id)
    return StatusChangePage.model_validate(fetch_page(statement, [StatusChange.id], query))
