from uuid import UUID

import pytest

from playlode.accounts.users import lock_user
from playlode.arenas.models import Arena
from playlode.arenas.schemas import ArenaRequest
from playlode.arenas.service import update_arena
from playlode.core.database import db, lock_row
from playlode.core.idempotency import IdempotencyRecord
from tests.helpers.arenas import create_arena
from tests.helpers.concurrency import send_request_between
from tests.helpers.content import SCHEDULED_BODIES, edit_content
from tests.helpers.context import START_TIME
from tests.helpers.moderation import rename_player


@pytest.fixture(params=["player", "operator"])
def send_rename(request, player, operator):
    if request.param == "player":
        return lambda: player.patch("/me", {"displayName": "Comet"})
    return lambda: rename_player(operator, player, "Comet")


def insert_idempotency_record(user):
    """The first statement of an idempotent request. Its foreign key share-locks the user."""
    db.session.add(
        IdempotencyRecord(user_id=user.id, key="key", request_digest="", created_at=START_TIME)
    )
    db.session.flush()


def test_rename_does_not_deadlock_with_an_idempotent_request(player, send_rename):
    response = send_request_between(
        lambda: insert_idempotency_record(player), send_rename, lambda: lock_user(player.id)
    )

    assert response.status_code == 200


def test_arena_edit_does_not_deadlock_with_a_series_edit(operator):
    """A series edit locks its occurrences, and then updates each."""
    arena_id = UUID(create_arena())

    response = send_request_between(
        lambda: lock_row(Arena, arena_id),
        lambda: edit_content(operator, "arenas", arena_id),
        lambda: update_arena(arena_id, ArenaRequest.model_validate(SCHEDULED_BODIES["arenas"])),
    )

    assert response.status_code == 200
