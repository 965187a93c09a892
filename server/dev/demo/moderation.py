"""Operators' changes to players. Routes write the audit log, so these steps add its entries."""

from uuid import UUID

from dev.demo.simulation import Simulation
from playlode.accounts.devices import link_device
from playlode.audit.models import AuditEntry
from playlode.core.database import db
from playlode.ledger.models import Currency
from playlode.operator_console import moderation
from playlode.operator_console.player_schemas import AdjustmentRequest

SHARED_DEVICE_ID = "5d1c7e02b49f3a1c"

ADJUSTMENTS_BY_LOGIN = {
    "player": AdjustmentRequest(
        currency=Currency.XP, amount=80, reason="For the mining run lost in our outage. Sorry!"
    ),
    "saver": AdjustmentRequest(
        currency=Currency.TICKET, amount=2, reason="Thank you for reporting a broken game."
    ),
}


def simulate_moderation(simulation: Simulation) -> None:
    match simulation.remaining_step_count:
        case 16:
            _link_shared_device(simulation)
        case 9:
            _suspend_and_restore(simulation)
        case 4:
            _adjust_balances(simulation)


def _link_shared_device(simulation: Simulation) -> None:
    for user_id in [simulation.login_ids["suspended"], *simulation.other_player_ids[:2]]:
        with simulation.run_action():
            link_device(user_id, SHARED_DEVICE_ID, simulation.clock.get_time())


def _suspend_and_restore(simulation: Simulation) -> None:
    operator_id = simulation.login_ids["operator2"]
    user_id = simulation.other_player_ids[0]
    with simulation.run_action():
        moderation.suspend_player(operator_id, user_id, "Three accounts play on one phone.")
        _add_audit_entry(simulation, operator_id, "suspendPlayer", user_id)
    with simulation.run_action():
        moderation.restore_player(operator_id, user_id, "It is a family's shared tablet.")
        _add_audit_entry(simulation, operator_id, "restorePlayer", user_id)


def _adjust_balances(simulation: Simulation) -> None:
    operator_id = simulation.login_ids["operator"]
    for login_name, request in ADJUSTMENTS_BY_LOGIN.items():
        user_id = simulation.login_ids[login_name]
        with simulation.run_action():
            moderation.adjust_balance(operator_id, user_id, request)
            _add_audit_entry(simulation, operator_id, "adjustBalance", user_id)


def _add_audit_entry(
    simulation: Simulation, operator_id: UUID, action: str, target_id: UUID
) -> None:
    now = simulation.clock.get_time()
    db.session.add(
        AuditEntry(operator_id=operator_id, action=action, target_id=target_id, created_at=now)
    )
