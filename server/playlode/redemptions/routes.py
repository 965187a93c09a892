from http import HTTPStatus

from playlode.accounts.guards import UserRouter, get_current_user_id
from playlode.core.idempotency import IdempotencyHeader, run_idempotently
from playlode.core.pagination import PageQuery
from playlode.core.schemas import IdPath
from playlode.redemptions import catalogue, progress, service
from playlode.redemptions.schemas import (
    Catalogue,
    DestinationCheck,
    DestinationCheckRequest,
    GoalRequest,
    RedemptionDetail,
    RedemptionPage,
    RedemptionRequest,
    RedemptionSummary,
    Reward,
    XpChart,
)

router = UserRouter("redemptions")


@router.get("/catalogue")
def get_catalogue() -> Catalogue:
    return catalogue.get_catalogue(get_current_user_id())


@router.put("/goal")
def pin_goal(body: GoalRequest) -> Reward:
    return progress.pin_goal(get_current_user_id(), body.item_id)


@router.get("/xp-chart")
def get_xp_chart() -> XpChart:
    return progress.get_xp_chart(get_current_user_id())


@router.post("/redemptions/destination/check")
def check_destination(body: DestinationCheckRequest) -> DestinationCheck:
    return DestinationCheck(destination=service.normalize_destination(body.type, body.destination))


@router.post("/redemptions", HTTPStatus.CREATED)
def create_redemption(header: IdempotencyHeader, body: RedemptionRequest) -> RedemptionSummary:
    user_id = get_current_user_id()
    redemption_id = run_idempotently(
        user_id, header, body, lambda: service.create_redemption(user_id, body)
    )
    return service.get_redemption_summary(user_id, redemption_id)


@router.get("/redemptions")
def list_redemptions(query: PageQuery) -> RedemptionPage:
    return service.list_redemptions(get_current_user_id(), query)


@router.get("/redemptions/<id>")
def get_redemption(path: IdPath) -> RedemptionDetail:
    return service.get_redemption_detail(get_current_user_id(), path.id)


@router.post("/redemptions/<id>/cancel")
def cancel_redemption(path: IdPath) -> RedemptionSummary:
    return service.cancel_redemption(get_current_user_id(), path.id)
