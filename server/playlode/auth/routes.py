from http import HTTPStatus

from playlode.accounts import email_codes, sign_ins
from playlode.accounts.guards import get_bearer_token
from playlode.accounts.models import CodePurpose
from playlode.accounts.schemas import TokenPair
from playlode.accounts.users import is_display_name_taken
from playlode.auth import code_mail, service
from playlode.auth.schemas import (
    CodeRequest,
    CodeSubmission,
    CodeVerification,
    DisplayNameAvailability,
    DisplayNameCheck,
    PasswordReset,
    ReferralCodeCheck,
    ReferralOffer,
    Session,
    SessionRequest,
)
from playlode.core.rate_limits import limit_by_address
from playlode.core.router import Router
from playlode.core.schemas import Acknowledgement
from playlode.referrals.rules import BONUS_THRESHOLD_XP, BONUS_XP
from playlode.referrals.service import get_referrer

router = Router("auth")
limit_by_address(router.blueprint)


@router.post("/auth/codes", HTTPStatus.ACCEPTED)
def request_code(body: CodeRequest) -> Acknowledgement:
    code_mail.send_code(body.email, CodePurpose(body.purpose))
    return Acknowledgement()


@router.post("/auth/codes/verify")
def verify_code(body: CodeSubmission) -> CodeVerification:
    token = email_codes.verify_code(body.email, CodePurpose(body.purpose), body.code)
    return CodeVerification(verification_token=token)


@router.post("/auth/session")
def create_session(body: SessionRequest) -> Session:
    return service.create_session(body)


@router.post("/auth/password")
def reset_password(body: PasswordReset) -> Session:
    return service.reset_password(body)


@router.post("/auth/refresh")
def refresh_tokens() -> TokenPair:
    """Takes the refresh token as the bearer token."""
    return sign_ins.rotate_tokens(get_bearer_token())


@router.post("/auth/display-name/check")
def check_display_name(body: DisplayNameCheck) -> DisplayNameAvailability:
    return DisplayNameAvailability(is_available=not is_display_name_taken(body.display_name))


@router.post("/auth/referral-code/check")
def check_referral_code(body: ReferralCodeCheck) -> ReferralOffer:
    """Refuses a code exactly as registration would."""
    get_referrer(body.referral_code, body.device_id)
    return ReferralOffer(threshold_xp=BONUS_THRESHOLD_XP, bonus_xp=BONUS_XP)
