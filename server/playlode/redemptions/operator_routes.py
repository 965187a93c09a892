from http import HTTPStatus

from playlode.accounts.guards import get_current_user_id
from playlode.audit.router import OperatorRouter
from playlode.core.database import get_row
from playlode.core.idempotency import OptionalIdempotencyHeader, run_idempotently
from playlode.core.pagination import PageQuery
from playlode.core.schemas import IdPath
from playlode.redemptions import catalogue, fulfilment, operator_queries
from playlode.redemptions.models import CatalogueItem
from playlode.redemptions.operator_schemas import (
    RedemptionFulfilment,
    RedemptionQueuePage,
    RedemptionQueueQuery,
    RedemptionRejection,
    RedemptionReview,
    RedemptionTakeover,
    RedemptionTotals,
)
from playlode.redemptions.schemas import RedemptionSummary, Reward, RewardInput, RewardPage

router = OperatorRouter("redemptions")


@router.get("/operator/catalogue")
def list_catalogue_items(query: PageQuery) -> RewardPage:
    return catalogue.list_items(query)


@router.post("/operator/catalogue", HTTPStatus.CREATED)
def create_catalogue_item(header: OptionalIdempotencyHeader, body: RewardInput) -> Reward:
    item_id = run_idempotently(
        get_current_user_id(), header, body, lambda: catalogue.create_item(body).id
    )
    return Reward.model_validate(get_row(CatalogueItem, item_id))


@router.put("/operator/catalogue/<id>")
def update_catalogue_item(path: IdPath, body: RewardInput) -> Reward:
    return catalogue.update_item(path.id, body)


@router.get("/operator/redemptions")
def list_redemption_queue(query: RedemptionQueueQuery) -> RedemptionQueuePage:
    return operator_queries.list_queue(query)


@router.get("/operator/redemptions/totals")
def get_redemption_totals() -> RedemptionTotals:
    return operator_queries.get_redemption_totals()


@router.get("/operator/redemptions/<id>")
def get_redemption_review(path: IdPath) -> RedemptionReview:
    return operator_queries.get_review(path.id)


@router.post("/operator/redemptions/<id>/approve")
def approve_redemption(path: IdPath) -> RedemptionSummary:
    return fulfilment.approve_redemption(get_current_user_id(), path.id)


@router.post("/operator/redemptions/<id>/take-over")
def take_over_redemption(path: IdPath, body: RedemptionTakeover) -> RedemptionSummary:
    operator_id = get_current_user_id()
    return fulfilment.take_over_redemption(operator_id, path.id, body.expected_operator_id)


@router.post("/operator/redemptions/<id>/reject")
def reject_redemption(path: IdPath, body: RedemptionRejection) -> RedemptionSummary:
    return fulfilment.reject_redemption(get_current_user_id(), path.id, body.reason)


@router.post("/operator/redemptions/<id>/pay")
def pay_redemption(path: IdPath, body: RedemptionFulfilment) -> RedemptionSummary:
    return fulfilment.pay_redemption(get_current_user_id(), path.id, body.fulfilment_reference)


@router.put("/operator/redemptions/<id>/reference")
def correct_redemption_reference(path: IdPath, body: RedemptionFulfilment) -> RedemptionSummary:
    return fulfilment.correct_reference(get_current_user_id(), path.id, body.fulfilment_reference)
