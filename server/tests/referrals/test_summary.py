from tests.helpers.factories import create_player, earn_xp


def get_summary(player):
    return player.get("/referrals").json


def test_home_contains_the_terms(referrer):
    terms = referrer.get("/home").json["referralTerms"]

    assert terms == {"thresholdXp": 100, "bonusXp": 200, "perkPercent": 5}


def test_summary_of_a_new_player_is_empty(referrer):
    assert get_summary(referrer) == {"friendCount": 0, "xpEarned": 0, "ownProgressXp": None}


def test_friend_count_includes_only_direct_referees(referrer, referee):
    create_player(referrer=referrer)
    create_player(referrer=referee)

    assert get_summary(referrer)["friendCount"] == 2


def test_xp_earned_sums_the_bonuses_and_perks_of_all_friends(referrer, referee):
    earn_xp(referee, 100)
    earn_xp(referee, 40)
    earn_xp(create_player(referrer=referrer), 100)

    assert get_summary(referrer)["xpEarned"] == 402


def test_referee_sees_their_own_progress(referee):
    earn_xp(create_player(referrer=referee), 70)

    earn_xp(referee, 40)

    assert get_summary(referee)["ownProgressXp"] == 40
