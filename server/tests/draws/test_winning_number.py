from collections import Counter
from random import Random
from uuid import UUID

import pytest

from playlode.draws.rules import select_winning_number

DRAW_ID = UUID("5b0f6c1e-8a52-4d0b-9c39-2f6f1d7e4a10")


@pytest.mark.parametrize(("attempt", "expected_number"), [(0, 177), (1, 80)])
def test_number_matches_the_documented_example(attempt, expected_number):
    assert select_winning_number(bytes(range(32)), DRAW_ID, 412, attempt) == expected_number


def test_weights_1_3_6_win_10_30_and_60_per_cent_of_10000_seeds():
    random = Random(1)
    owners = "abbbcccccc"

    win_counts = Counter(
        owners[select_winning_number(random.randbytes(32), DRAW_ID, len(owners), 0) - 1]
        for _ in range(10_000)
    )

    assert dict(win_counts) == pytest.approx({"a": 1000, "b": 3000, "c": 6000}, abs=200)
