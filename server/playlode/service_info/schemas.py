from playlode.core.schemas import ApiModel


class ServiceInfo(ApiModel):
    """What the app shows about the service before and after sign-in."""

    support_email: str
    sponsor_name: str
    code_resend_seconds: int
