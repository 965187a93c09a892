"""The public web page on which someone without the app deletes their account."""

from http import HTTPStatus

from flask import Response, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_openapi3.blueprint import APIBlueprint
from pydantic import ValidationError
from werkzeug.exceptions import TooManyRequests

from playlode.accounts.email_codes import CODE_LIFETIME_MINUTES
from playlode.accounts.rules import ERASURE_DELAY
from playlode.core.dependencies import get_settings
from playlode.core.errors import ApiError
from playlode.core.rate_limits import limit_by_address
from playlode.core.transactions import run_transaction
from playlode.deletion import service
from playlode.deletion.schemas import ConfirmationForm, EmailForm

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'self'; img-src 'self'; font-src 'self'; "
    "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)

blueprint = APIBlueprint(
    "deletion_pages",
    __name__,
    url_prefix="/delete-account",
    template_folder="templates",
    static_folder="static",
)
limit_by_address(blueprint)


@blueprint.route("")
def show_email_form() -> ResponseReturnValue:
    return _render_page("email")


@blueprint.route("", methods=["POST"])
def send_code() -> ResponseReturnValue:
    try:
        form = EmailForm.model_validate(request.form.to_dict())
        with run_transaction():
            service.send_deletion_code(form.email)
    except ValidationError:
        return _render_page("email", invalid_fields=["email"]), HTTPStatus.UNPROCESSABLE_ENTITY
    except ApiError as error:
        return _render_page("confirmation", error_code=error.body.code), error.status
    return _render_page("confirmation")


@blueprint.route("/confirm")
def redirect_to_email_form() -> ResponseReturnValue:
    """A browser that restores the tab requests the form's address with GET."""
    return redirect(url_for(".show_email_form"))


@blueprint.route("/confirm", methods=["POST"])
def confirm_deletion() -> ResponseReturnValue:
    try:
        form = ConfirmationForm.model_validate(request.form.to_dict())
        with run_transaction():
            erasure = service.request_deletion_with_code(form.email, form.code)
    except ValidationError as error:
        invalid_fields = [detail["loc"][0] for detail in error.errors()]
        page_name = "email" if "email" in invalid_fields else "confirmation"
        page = _render_page(page_name, invalid_fields=invalid_fields)
        return page, HTTPStatus.UNPROCESSABLE_ENTITY
    except ApiError as error:
        return _render_page("confirmation", error_code=error.body.code), error.status
    return _render_page("deleted", erases_at=erasure.erases_at)


@blueprint.errorhandler(TooManyRequests)
def show_rate_limit(error: TooManyRequests) -> ResponseReturnValue:
    return _render_page("rate_limited"), HTTPStatus.TOO_MANY_REQUESTS


@blueprint.after_request
def add_content_security_policy(response: Response) -> Response:
    response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    return response


def _render_page(page_name: str, **variables: object) -> str:
    return render_template(
        f"deletion/{page_name}.html",
        code_lifetime_minutes=CODE_LIFETIME_MINUTES,
        erasure_delay_days=ERASURE_DELAY.days,
        support_email=get_settings().support_email,
        **variables,
    )
