"""Random sequences of earning, spending, refunds, suspension, deletion and time."""

from datetime import timedelta

from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    invariant,
    multiple,
    precondition,
    rule,
    run_state_machine_as_test,
)

from dev.databases import delete_all_rows
from playlode.accounts.models import UserStatus
from playlode.accounts.users import is_deleted
from playlode.core.clock import get_week_start
from tests.helpers import games, prizes, redemptions, tasks
from tests.helpers.arenas import claim_reward
from tests.helpers.context import START_TIME, open_transaction, run_jobs
from tests.helpers.deletion import delete_account
from tests.helpers.factories import create_operator, create_player
from tests.properties.ledger_invariants import check_account, take_snapshot

PLAYER_NAMES = st.sampled_from(["friend", "referrer"])
HOUR_COUNTS = st.sampled_from([1, 8, 24, 7 * 24, 29 * 24])
REDEMPTION_STEPS = st.lists(
    st.sampled_from(
        [redemptions.approve_redemption, redemptions.reject_redemption, redemptions.pay_redemption]
    ),
    min_size=1,
    max_size=3,
)


def is_accepted(response):
    return response.status_code < 400


class LedgerMachine(RuleBasedStateMachine):
    entered_draws = Bundle("entered_draws")
    requested_redemptions = Bundle("requested_redemptions")

    def __init__(self, clock):
        super().__init__()
        self.clock = clock
        clock.time = START_TIME
        referrer = create_player(xp_balance=12_000, ticket_balance=12)
        friend = create_player(xp_balance=5_000, ticket_balance=6, referrer=referrer)
        self.players = {"referrer": referrer, "friend": friend}
        self.snapshots = self.take_snapshots()
        self.operator = create_operator()
        self.game_id = games.create_game(dailyXpCap=200)
        self.item = redemptions.create_catalogue_item()

    def teardown(self):
        with open_transaction():
            delete_all_rows()

    def take_snapshots(self):
        return {name: take_snapshot(player.id) for name, player in self.players.items()}

    def get_next_day_period(self):
        return {"opensAt": self.clock.time, "closesAt": self.clock.time + timedelta(days=1)}

    def check_grant(self, name, response):
        """The ledger gains exactly the earned XP that the response reports."""
        expected_xp = response.json["xpGranted"] if is_accepted(response) else 0
        earned_xp = take_snapshot(self.players[name].id).sum_earned_xp()
        assert earned_xp - self.snapshots[name].sum_earned_xp() == expected_xp

    @invariant()
    def check_accounts(self):
        previous_snapshots, self.snapshots = self.snapshots, self.take_snapshots()
        for name, snapshot in self.snapshots.items():
            check_account(snapshot, previous_snapshots[name])

    @rule(name=PLAYER_NAMES)
    def claim_streak(self, name):
        self.check_grant(name, self.players[name].post("/streak/claim"))

    @rule(name=PLAYER_NAMES)
    def claim_and_restart_mining(self, name):
        self.check_grant(name, self.players[name].post("/mining/claim"))
        self.players[name].post("/mining/start")

    @rule(name=PLAYER_NAMES, seconds=st.integers(0, 3_600))
    def play_game(self, name, seconds):
        player = self.players[name]
        response = player.post(f"/games/{self.game_id}/start")
        if is_accepted(response):
            self.clock.advance_time(seconds=seconds)
            session_id = response.json["gameSessionId"]
            self.check_grant(name, games.submit_session(player, session_id, seconds))

    @rule(name=PLAYER_NAMES)
    def complete_task(self, name):
        task = tasks.create_task(date=self.clock.time.date(), xpReward=60, ticketReward=2)
        self.players[name].post("/tasks/share")
        self.check_grant(name, tasks.claim_task(self.players[name], task))

    @rule(name=PLAYER_NAMES, currency=st.sampled_from(["xp", "ticket"]))
    def grab_drop(self, name, currency):
        drop = prizes.create_drop(currency=currency, **self.get_next_day_period())
        self.check_grant(name, prizes.grab_drop(self.players[name], drop))

    @rule(name=PLAYER_NAMES)
    def claim_last_weeks_reward(self, name):
        week_start = get_week_start(self.clock.time.date() - timedelta(weeks=1))
        claim_reward(self.players[name], week_start.isoformat())

    @rule(target=entered_draws, names=st.lists(PLAYER_NAMES, min_size=1, max_size=3))
    def enter_new_draw(self, names):
        draw = prizes.create_draw(**self.get_next_day_period())
        for name in names:
            prizes.enter_draw(self.players[name], draw)
        return draw.id

    @rule(draw_id=entered_draws)
    def cancel_draw(self, draw_id):
        self.operator.post(f"/operator/draws/{draw_id}/cancel")

    @rule(target=requested_redemptions, name=PLAYER_NAMES, key=st.sampled_from("abcd"))
    def redeem_item(self, name, key):
        """There are few idempotency keys, so some requests are replays."""
        response = redemptions.redeem_item(self.players[name], self.item, idempotency_key=key)
        return (name, response.json["id"]) if is_accepted(response) else multiple()

    @rule(redemption=requested_redemptions)
    def cancel_redemption(self, redemption):
        name, redemption_id = redemption
        self.players[name].post(f"/redemptions/{redemption_id}/cancel")

    @rule(redemption=requested_redemptions, steps=REDEMPTION_STEPS)
    def review_redemption(self, redemption, steps):
        _, redemption_id = redemption
        for send_step in steps:
            send_step(self.operator, redemption_id)

    @rule(name=PLAYER_NAMES, amount=st.integers(-15_000, 15_000))
    def adjust_balance(self, name, amount):
        self.moderate_player(name, "adjustments", currency="xp", amount=amount)

    @rule(name=PLAYER_NAMES)
    def toggle_suspension(self, name):
        is_suspended = self.snapshots[name].user.status is UserStatus.SUSPENDED
        self.moderate_player(name, "restore" if is_suspended else "suspend")

    def moderate_player(self, name, action, **fields):
        path = f"/operator/players/{self.players[name].id}/{action}"
        self.operator.post(path, {"reason": "Routine review"} | fields)

    @precondition(lambda self: not any(is_deleted(item.user) for item in self.snapshots.values()))
    @rule(name=PLAYER_NAMES)
    def delete_one_account(self, name):
        assert is_accepted(delete_account(self.players[name]))

    @rule(hours=HOUR_COUNTS, are_jobs_late=st.booleans())
    def advance_clock(self, hours, are_jobs_late):
        self.clock.advance_time(hours=hours)
        if not are_jobs_late:
            run_jobs()


def test_ledger_invariants_hold_after_every_step(app, clock, monkeypatch):
    # A refusal is a valid outcome of any step, but an exception must fail the test.
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", True)

    run_state_machine_as_test(lambda: LedgerMachine(clock))
