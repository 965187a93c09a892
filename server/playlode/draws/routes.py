from playlode.accounts.guards import UserRouter, get_current_user_id
from playlode.core.idempotency import IdempotencyHeader, run_idempotently
from playlode.core.pagination import PageQuery
from playlode.core.schemas import IdPath
from playlode.draws import entries, queries
from playlode.draws.schemas import (
    DrawEntryReceipt,
    DrawEntryRequest,
    PlayerDraw,
    PlayerDrawList,
    PlayerDrawPage,
)

router = UserRouter("draws")


@router.get("/draws")
def list_draws() -> PlayerDrawList:
    return queries.list_current_draws(get_current_user_id())


@router.get("/draws/past")
def list_past_draws(query: PageQuery) -> PlayerDrawPage:
    return queries.list_past_draws(get_current_user_id(), query)


@router.get("/draws/<id>")
def get_draw(path: IdPath) -> PlayerDraw:
    return queries.get_player_draw(get_current_user_id(), path.id)


@router.post("/draws/<id>/enter")
def enter_draw(path: IdPath, header: IdempotencyHeader, body: DrawEntryRequest) -> DrawEntryReceipt:
    user_id = get_current_user_id()
    number_range_id = run_idempotently(
        user_id, header, body, lambda: entries.enter_draw(user_id, path.id, body.entry_count)
    )
    return queries.get_entry_receipt(user_id, path.id, number_range_id)
