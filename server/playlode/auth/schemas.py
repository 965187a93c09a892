from typing import Annotated, Literal

from pydantic import Field

from playlode.accounts.models import AvatarKey
from playlode.accounts.schemas import Account, TokenPair
from playlode.core.fields import CodeInput, EmailAddress, Nickname
from playlode.core.schemas import ApiModel, RequestModel

Password = Annotated[str, Field(min_length=8, max_length=128)]
DeviceId = Annotated[str, Field(min_length=1, max_length=128)]
VerificationToken = Annotated[str, Field(max_length=128)]


class CodeRequest(RequestModel):
    email: EmailAddress
    purpose: Literal["registration", "passwordReset"]


class CodeSubmission(CodeRequest):
    code: CodeInput


class CodeVerification(ApiModel):
    verification_token: str


class Registration(RequestModel):
    verification_token: VerificationToken
    display_name: Nickname
    avatar_key: AvatarKey = AvatarKey.AVATAR_01
    referral_code: CodeInput | None = None
    terms_accepted: Literal[True]
    """Consent to the terms, with the declaration of being 18 or older."""


class Credentials(RequestModel):
    email: EmailAddress
    password: Password
    device_id: DeviceId


class SessionRequest(Credentials):
    registration: Registration | None = None


class PasswordReset(Credentials):
    verification_token: VerificationToken


class Session(TokenPair):
    user: Account


class DisplayNameCheck(RequestModel):
    display_name: Nickname


class DisplayNameAvailability(ApiModel):
    is_available: bool


class ReferralCodeCheck(RequestModel):
    referral_code: CodeInput
    device_id: DeviceId


class ReferralOffer(ApiModel):
    threshold_xp: int
    bonus_xp: int
