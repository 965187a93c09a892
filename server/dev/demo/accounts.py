"""The test logins and the other demo players."""

from dataclasses import dataclass
from itertools import cycle, product

from dev.demo.simulation import Simulation
from dev.schemas import DemoLogin, DevUserRequest
from dev.users import DEV_PASSWORD, create_dev_user, get_dev_device_id
from playlode.accounts.models import AvatarKey, Role
from playlode.operator_console.moderation import suspend_player

NAME_PREFIXES = ["Pixel", "Lucky", "Turbo", "Neon", "Cosmic", "Amber", "Frost", "Echo"]
NAME_SUFFIXES = ["Fox", "Comet", "Miner", "Otter_7", "Quartz"]


@dataclass(frozen=True)
class LoginProfile:
    label: str
    request: DevUserRequest


LOGIN_PROFILES = {
    "player": LoginProfile("Player", DevUserRequest(display_name="NovaRider", ticket_balance=12)),
    "saver": LoginProfile(
        "Player who can redeem",
        DevUserRequest(display_name="GemSaver", xp_balance=42_000, ticket_balance=30),
    ),
    "suspended": LoginProfile(
        "Suspended player", DevUserRequest(display_name="xx_grind", xp_balance=5_400)
    ),
    "operator": LoginProfile("Operator", DevUserRequest(display_name="Keeper", role=Role.OPERATOR)),
    "operator2": LoginProfile(
        "Second operator", DevUserRequest(display_name="NightKeeper", role=Role.OPERATOR)
    ),
}


def create_demo_accounts(simulation: Simulation) -> None:
    avatar_keys = cycle(AvatarKey)
    for login_name, profile in LOGIN_PROFILES.items():
        with simulation.run_action():
            login = create_dev_user(profile.request, _get_email(login_name), next(avatar_keys))
        simulation.login_ids[login_name] = login.user.id
    simulation.player_ids += [simulation.login_ids["player"], simulation.login_ids["saver"]]

    for prefix, suffix in product(NAME_PREFIXES, NAME_SUFFIXES):
        request = DevUserRequest(display_name=prefix + suffix, xp_balance=10_000, ticket_balance=20)
        with simulation.run_action():
            player = create_dev_user(request, _get_email(prefix + suffix), next(avatar_keys))
        simulation.player_ids.append(player.user.id)

    with simulation.run_action():
        suspend_player(
            simulation.login_ids["operator"],
            simulation.login_ids["suspended"],
            "Several accounts sent rewards to one phone number.",
        )


def list_demo_logins() -> list[DemoLogin]:
    return [
        DemoLogin(
            label=profile.label,
            email=_get_email(login_name),
            password=DEV_PASSWORD,
            device_id=get_dev_device_id(_get_email(login_name)),
        )
        for login_name, profile in LOGIN_PROFILES.items()
    ]


def _get_email(name: str) -> str:
    return f"{name.lower()}@example.com"
