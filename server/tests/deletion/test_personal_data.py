"""Erasure of a player who has used every feature, checked against the whole schema."""

from dataclasses import dataclass
from itertools import compress

import pytest
from sqlalchemy import JSON, Enum, String, Text, cast, exists, func, select

from playlode.accounts.models import User
from playlode.accounts.passwords import hash_password
from playlode.core.crypto import compute_digest
from playlode.core.database import Base
from playlode.ledger.models import LedgerEntry, LedgerSource
from playlode.redemptions.models import Redemption
from tests.helpers.arenas import claim_reward, close_week, create_arena, create_team
from tests.helpers.clients import UserClient
from tests.helpers.context import open_transaction
from tests.helpers.deletion import erase_account
from tests.helpers.factories import create_operator, create_player, update_user
from tests.helpers.games import create_game, play_game
from tests.helpers.moderation import adjust_balance, restore_player, suspend_player
from tests.helpers.prizes import create_draw, create_drop, enter_draw, grab_drop
from tests.helpers.redemptions import (
    approve_redemption,
    create_redemption,
    pay_redemption,
    reject_redemption,
)
from tests.helpers.registration import request_code
from tests.helpers.tasks import claim_task, create_task
from tests.helpers.tickets import create_ticket

USER_INPUTS = {
    "team_name": "Okafor Family",
    "gift_card_address": "Amara.Okafor@example.com",
    "phone_number": "+447400123456",
    "rejection_reason": "That number belongs to your brother.",
    "ticket_subject": "Moving to Leeds",
    "ticket_body": "My new address is 12 Quarry Lane.",
    "ticket_reply": "Thanks Amara, we have noted it.",
    "adjustment_reason": "For the outage in Leeds.",
    "past_suspension_reason": "Shares a phone with Chidi.",
    "restoration_reason": "Chidi is her brother.",
    "idempotency_key": "amara-phone-1",
}

ERASED_TABLE_NAMES = {
    "adjustment_reasons",
    "device_links",
    "email_codes",
    "email_verifications",
    "failed_attempts",
    "idempotency_records",
    "notifications",
    "redemptions",
    "sign_ins",
    "status_changes",
    "support_tickets",
    "teams",
    "ticket_messages",
    "users",
}
NON_PERSONAL_TABLE_NAMES = {
    "arenas",
    "audit_entries",
    "catalogue_items",
    "draws",
    "drops",
    "games",
    "ledger_entries",
    "series",
    "tasks",
}


@dataclass
class PopulatedAccount:
    player: UserClient
    personal_values: list[str]


def use_earning_features(player, clock):
    player.post("/streak/claim")
    player.post("/mining/start")
    claim_task(player, create_task(kind="mineOnce"))
    grab_drop(player, create_drop())
    enter_draw(player, create_draw(), idempotency_key=USER_INPUTS["idempotency_key"])
    play_game(player, create_game(), clock, seconds=300)
    create_team(create_arena(), [player], USER_INPUTS["team_name"])
    close_week(clock)
    claim_reward(player)
    player.post("/mining/claim")


def use_redemptions(player, operator):
    paid_id = create_redemption(player, USER_INPUTS["gift_card_address"])
    approve_redemption(operator, paid_id)
    pay_redemption(operator, paid_id)
    rejected_id = create_redemption(player, USER_INPUTS["phone_number"], type="topUp")
    reject_redemption(operator, rejected_id, USER_INPUTS["rejection_reason"])


def use_support(player, operator):
    ticket = create_ticket(
        player, subject=USER_INPUTS["ticket_subject"], body=USER_INPUTS["ticket_body"]
    )
    ticket.send_reply(operator, USER_INPUTS["ticket_reply"])
    friend = create_player(referrer=player)
    report = friend.post("/name-reports", {"userId": str(player.id), "reason": "offensive"})
    assert report.status_code == 201


def apply_moderation(player, operator):
    adjust_balance(operator, player, 50, reason=USER_INPUTS["adjustment_reason"])
    suspend_player(operator, player, USER_INPUTS["past_suspension_reason"])
    restore_player(operator, player, USER_INPUTS["restoration_reason"])
    suspend_player(operator, player)


@pytest.fixture
def populated_account(clock):
    player = create_player(referrer=create_player(), xp_balance=10_000, ticket_balance=3)
    operator = create_operator()
    use_earning_features(player, clock)
    use_redemptions(player, operator)
    use_support(player, operator)
    request_code(player.email, "passwordReset")
    player.create_session(password="wrong password")
    apply_moderation(player, operator)
    update_user(player, password_hash=hash_password("unlike the other test users"))
    with open_transaction() as session:
        user = session.get(User, player.id)
        stored_values = [
            user.email,
            compute_digest(user.email),
            user.password_hash,
            user.display_name,
            user.referral_code,
            user.suspension_reason,
            session.scalar(select(func.max(Redemption.encrypted_reference))),
        ]
    return PopulatedAccount(player, [player.device_id, *stored_values, *USER_INPUTS.values()])


def list_text_columns():
    return [
        column
        for table in Base.metadata.sorted_tables
        for column in table.columns
        if isinstance(column.type, String | JSON) and not isinstance(column.type, Enum)
    ]


def find_stored_values(values):
    """Return each value that the database contains, with the columns that contain it."""
    columns = list_text_columns()
    column_names_by_value = {}
    with open_transaction() as session:
        for value in values:
            searches = [
                exists().where(cast(column, Text).icontains(value, autoescape=True))
                for column in columns
            ]
            matches = session.execute(select(*searches)).one()
            if any(matches):
                column_names_by_value[value] = list(map(str, compress(columns, matches)))
    return column_names_by_value


def get_ledger_totals():
    totals = select(LedgerEntry.currency, func.count(), func.sum(LedgerEntry.amount))
    with open_transaction() as session:
        return set(session.execute(totals.group_by(LedgerEntry.currency)))


def test_populated_account_has_earned_from_every_feature(populated_account):
    entries = populated_account.player.get("/ledger").json["items"]

    assert {entry["source"] for entry in entries} == set(LedgerSource) - {"referralPerk"}


def test_search_finds_every_personal_value_before_erasure(populated_account):
    assert (
        list(find_stored_values(populated_account.personal_values))
        == populated_account.personal_values
    )


def test_erasure_leaves_no_personal_value_in_any_column(populated_account, clock):
    erase_account(populated_account.player, clock)

    assert find_stored_values(populated_account.personal_values) == {}


def test_erasure_keeps_the_ledger_totals(populated_account, clock):
    expected_totals = get_ledger_totals()

    erase_account(populated_account.player, clock)

    assert get_ledger_totals() == expected_totals


def test_every_table_with_text_is_classified():
    """Fails for a new table. Erase its personal text, and add that to `populated_account`."""
    table_names = {column.table.name for column in list_text_columns()}

    assert table_names == ERASED_TABLE_NAMES | NON_PERSONAL_TABLE_NAMES
