from dataclasses import dataclass

from dev.demo.simulation import Simulation
from dev.schemas import DevUserRequest
from dev.users import create_dev_user
from playlode.accounts.models import AvatarKey
from playlode.accounts.users import lock_user
from playlode.core.pagination import PageQuery
from playlode.mining.service import claim_mining, start_mining
from playlode.referrals.queries import list_friends
from playlode.referrals.rules import BONUS_THRESHOLD_XP
from playlode.referrals.service import create_referral
from playlode.streaks.service import claim_streak


@dataclass(frozen=True)
class FriendProfile:
    display_name: str
    avatar_key: AvatarKey
    referrer_login: str = "player"


FRIENDS_BY_REMAINING_STEP_COUNT = {
    38: FriendProfile("Imani_K", AvatarKey.AVATAR_02),
    25: FriendProfile("OpalHunter", AvatarKey.AVATAR_09, referrer_login="saver"),
    14: FriendProfile("JonasJumps", AvatarKey.AVATAR_05),
    1: FriendProfile("MeiMei", AvatarKey.AVATAR_04),
    0: FriendProfile("Rafa_22", AvatarKey.AVATAR_03),
}
"""The last two sign up too late to reach the bonus threshold."""


def simulate_referrals(simulation: Simulation) -> None:
    for login_name in ("player", "saver"):
        for friend in list_friends(simulation.login_ids[login_name], PageQuery()).items:
            if friend.progress_xp < BONUS_THRESHOLD_XP or simulation.random.random() < 0.3:
                # A step is longer than a mining run, so the previous run has finished.
                with simulation.run_action():
                    claim_mining(friend.id)
                    start_mining(friend.id)

    profile = FRIENDS_BY_REMAINING_STEP_COUNT.get(simulation.remaining_step_count)
    if profile is not None:
        _register_friend(simulation, profile)


def _register_friend(simulation: Simulation, profile: FriendProfile) -> None:
    request = DevUserRequest(display_name=profile.display_name)
    with simulation.run_action():
        friend_id = create_dev_user(request, avatar_key=profile.avatar_key).user.id
        referrer = lock_user(simulation.login_ids[profile.referrer_login])
        create_referral(lock_user(friend_id), referrer, simulation.clock.get_time())
        claim_streak(friend_id)
        start_mining(friend_id)
