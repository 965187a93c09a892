def test_earning_rules_are_those_of_the_features(guest):
    assert guest.get("/service-info").json["earningRules"] == {
        "streakStepXp": 10,
        "streakMaxXp": 100,
        "miningRatePerHour": 10,
        "miningDurationSeconds": 8 * 3600,
        "miningRunXp": 80,
        "gameMinSeconds": 60,
        "gameMaxSeconds": 3600,
        "taskGraceDays": 2,
        "weeklyRankRewardsXp": [500, 300, 200, 100, 100, 100, 100, 100, 100, 100],
        "weeklyTeamRewardXp": 100,
        "weeklyClaimDays": 14,
        "referralThresholdXp": 100,
        "referralBonusXp": 200,
        "referralPerkPercent": 5,
        "redemptionMinimumXp": 5_000,
    }
