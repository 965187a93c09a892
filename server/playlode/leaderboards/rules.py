TOP_PLAYER_COUNT = 100
"""How many players are listed, each with an exact rank of their own."""

RANK_REWARDS = [500, 300, 200, 100, 100, 100, 100, 100, 100, 100]
"""The XP that each paid rank wins, from rank 1."""
