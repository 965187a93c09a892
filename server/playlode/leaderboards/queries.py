from datetime import date

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    ColumnExpressionArgument,
    Date,
    Text,
    bindparam,
    cast,
    exists,
    func,
    select,
    union_all,
)

from playlode.accounts.models import User
from playlode.accounts.queries import IS_ELIGIBLE_PLAYER, PUBLIC_DISPLAY_NAME
from playlode.core.statements import USER_ID, inline_integer, select_json_array, select_json_object
from playlode.leaderboards.models import (
    PLAYER_ORDER,
    ClosedWeek,
    FinalRank,
    ScoreBucket,
    WeeklyScore,
)
from playlode.leaderboards.rules import TOP_PLAYER_COUNT

WEEK_START: BindParameter[date] = bindparam("week", type_=Date)

PLAYER_COLUMNS = (
    User.id.label("user_id"),
    PUBLIC_DISPLAY_NAME.label("display_name"),
    User.avatar_key,
)

# An anti-join, so that a job over the whole week hashes only the few ineligible users.
ELIGIBLE_SCORES = (
    select(WeeklyScore.user_id, WeeklyScore.xp_earned)
    .where(
        WeeklyScore.week_start == WEEK_START,
        ~exists().where(User.id == WeeklyScore.user_id, ~IS_ELIGIBLE_PLAYER),
    )
    .subquery("eligible_scores")
)

LIVE_TOP_PLAYERS_SELECT = (
    select(
        func.row_number().over(order_by=PLAYER_ORDER).label("rank"),
        WeeklyScore.xp_earned,
        *PLAYER_COLUMNS,
    )
    .join_from(WeeklyScore, User)
    .where(WeeklyScore.week_start == WEEK_START, IS_ELIGIBLE_PLAYER)
    .order_by(*PLAYER_ORDER)
    .limit(inline_integer(TOP_PLAYER_COUNT))
)

_TOP_PLAYERS = union_all(
    LIVE_TOP_PLAYERS_SELECT.where(~exists().where(ClosedWeek.week_start == WEEK_START)),
    select(FinalRank.rank, FinalRank.xp_earned, *PLAYER_COLUMNS)
    .join_from(FinalRank, User)
    .where(FinalRank.week_start == WEEK_START),
).subquery("top_players")


def _count_players_above(xp_earned: ColumnExpressionArgument[int] | int) -> ColumnElement[int]:
    next_bucket_count = (
        select(ScoreBucket.cumulative_count)
        .where(ScoreBucket.week_start == WEEK_START, ScoreBucket.xp_earned > xp_earned)
        .order_by(ScoreBucket.xp_earned)
        .limit(inline_integer(1))
    )
    return func.coalesce(next_bucket_count.scalar_subquery(), 0)


_HISTOGRAM_ENTRY_SELECT = (
    select(
        (func.greatest(_count_players_above(WeeklyScore.xp_earned), TOP_PLAYER_COUNT) + 1).label(
            "rank"
        ),
        WeeklyScore.xp_earned,
        *PLAYER_COLUMNS,
    )
    .join_from(WeeklyScore, User)
    .where(WeeklyScore.week_start == WEEK_START, User.id == USER_ID, IS_ELIGIBLE_PLAYER)
)

LEADERBOARD_SELECT = select(
    # As text, which pydantic parses without building a dict for each row.
    cast(select_json_array(select(_TOP_PLAYERS).order_by(_TOP_PLAYERS.c.rank)), Text).label(
        "top_players_json"
    ),
    select_json_object(_HISTOGRAM_ENTRY_SELECT).label("histogram_entry"),
    _count_players_above(0).label("histogram_player_count"),
)
