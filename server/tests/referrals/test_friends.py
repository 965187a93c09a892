import pytest

from playlode.accounts.models import UserStatus
from tests.helpers.factories import create_player, earn_xp, suspend_user, update_user
from tests.helpers.statements import count_statements


def list_friends(player):
    return player.get("/referrals/friends").json["items"]


def test_friend_is_listed_with_progress_and_no_private_field(referrer, referee):
    earn_xp(referee, 40)

    assert list_friends(referrer) == [
        {
            "id": str(referee.id),
            "displayName": referee.display_name,
            "avatarKey": "avatar-01",
            "isDeleted": False,
            "progressXp": 40,
            "referrerXp": 0,
            "createdAt": "2027-01-06T12:00:00Z",
        }
    ]


def test_progress_stops_at_the_threshold(referrer, referee):
    earn_xp(referee, 130)

    assert list_friends(referrer)[0]["progressXp"] == 100


def test_referrer_xp_sums_the_bonus_and_the_perks(referrer, referee):
    earn_xp(referee, 100)
    earn_xp(referee, 80)

    assert list_friends(referrer)[0]["referrerXp"] == 204


@pytest.mark.parametrize("status", [UserStatus.DELETION_PENDING, UserStatus.ERASED])
def test_deleted_friend_is_listed_without_a_name(referrer, referee, status):
    update_user(referee, status=status)

    [friend] = list_friends(referrer)

    assert (friend["displayName"], friend["isDeleted"]) == ("Former player", True)


def test_suspension_of_a_friend_is_not_disclosed(referrer, referee):
    friends_before = list_friends(referrer)

    suspend_user(referee)

    assert list_friends(referrer) == friends_before


def test_friends_of_another_player_are_not_listed(referrer):
    create_player(referrer=referrer)

    assert list_friends(create_player()) == []


def test_friends_are_paged_newest_first(referrer, clock):
    for display_name in ["First", "Second", "Third"]:
        create_player(referrer=referrer, display_name=display_name)
        clock.advance_time(seconds=1)

    first_page = referrer.get("/referrals/friends?limit=2").json
    last_page = referrer.get(f"/referrals/friends?cursor={first_page['nextCursor']}").json

    friends = first_page["items"] + last_page["items"]
    assert [friend["displayName"] for friend in friends] == ["Third", "Second", "First"]


@pytest.mark.parametrize("path", ["/referrals", "/referrals/friends"])
def test_request_takes_one_statement_after_authentication(referrer, path):
    for _ in range(4):
        create_player(referrer=referrer)

    assert count_statements(lambda: referrer.get(path)) == 2
