"""Records of every kind, for generated requests to name."""

from tests.helpers.arenas import NEXT_WEEK_START, WEEK_START, create_team
from tests.helpers.content import SCHEDULED_BODIES, format_time, list_content, start_series
from tests.helpers.deletion import delete_account
from tests.helpers.factories import create_player, suspend_user
from tests.helpers.games import create_game, start_session
from tests.helpers.redemptions import (
    approve_redemption,
    create_catalogue_item,
    create_redemption,
    pay_redemption,
)
from tests.properties import records


def create_real_values(player, operator):
    """Return lists of ids by the path before `{id}`, and lists of values by field name."""
    ids = _create_content_ids(operator) | _create_private_ids(player, operator)
    ids["/players"] = [str(user.id) for user in [player, operator, *_create_inactive_players()]]
    ids["/teams"] = [create_team(ids["/arenas"][0], [create_player(referrer=player)])]
    player.post("/tasks/share")
    return ids | {
        "arenaId": ids["/arenas"],
        "expectedOperatorId": [str(operator.id)],
        "gameSessionId": ids["/game-sessions"],
        "itemId": ids["/catalogue"],
        "ledgerEntryId": ids["/ledger"],
        "redemptionId": ids["/redemptions"],
        "teamId": ids["/teams"],
        "userId": ids["/players"],
        "body": ["My XP did not arrive."],
        "closesAt": [format_time(hours=2), format_time(days=3)],
        "currency": ["USD", "xp", "ticket"],
        "date": ["2027-01-06", "2027-01-20"],
        "destination": [player.email],
        "deviceId": [player.device_id],
        "displayName": ["Comet Rider"],
        "email": [player.email, "new@example.com"],
        "entryCount": [1],
        "expectedXpCost": [5_000],
        "name": ["Early Birds"],
        "opensAt": [format_time(), format_time(hours=1)],
        "password": [player.password],
        "referralCode": [player.referral_code],
        "search": [player.email, player.display_name],
        "url": ["https://games.example/gems"],
        "weekStart": [WEEK_START, NEXT_WEEK_START],
    }


def _create_content_ids(operator):
    ids = {"/catalogue": [str(create_catalogue_item().id)], "/games": [str(create_game())]}
    for segment in SCHEDULED_BODIES:
        ids[f"/{segment}/series"] = [start_series(operator, segment, repeat="weekly")]
        live_and_next = list_content(operator, segment)[:2]
        ids[f"/{segment}"] = [occurrence["id"] for occurrence in live_and_next]
    return ids


def _create_private_ids(player, operator):
    return {
        "/game-sessions": [
            records.create_game_session_id(player),
            start_session(player, create_game()),
        ],
        "/ledger": [records.create_ledger_entry_id(player)],
        "/notifications": [records.create_notification_id(player)],
        "/redemptions": _create_redemption_ids(player, operator),
        "/tickets": [records.create_ticket_id(player), records.create_closed_ticket_id(player)],
    }


def _create_redemption_ids(player, operator):
    """The pending one is another player's, so that `player` can still redeem."""
    paid_id = create_redemption(player)
    approve_redemption(operator, paid_id)
    pay_redemption(operator, paid_id)
    approved_id = create_redemption(player)
    approve_redemption(operator, approved_id)
    return [paid_id, approved_id, create_redemption(create_player(xp_balance=5_000))]


def _create_inactive_players():
    suspended_player, deleted_player = create_player(), create_player()
    suspend_user(suspended_player)
    delete_account(deleted_player)
    return [suspended_player, deleted_player]
