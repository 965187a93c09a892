from datetime import datetime
from typing import Literal

from playlode.core.fields import CodeInput, EmailAddress
from playlode.core.schemas import ApiModel, RequestModel


class DeletionRequest(RequestModel):
    confirmation: Literal["DELETE"]


class ScheduledErasure(ApiModel):
    erases_at: datetime


class EmailForm(RequestModel):
    email: EmailAddress


class ConfirmationForm(EmailForm, DeletionRequest):
    code: CodeInput
