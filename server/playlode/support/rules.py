from enum import StrEnum

MAX_UNCLOSED_TICKET_COUNT = 5
"""Per player. Name reports are counted separately, so that they never block a support ticket."""

MAX_WAITING_COUNT = 1000
"""The queue summary stops counting here, which bounds its cost."""


class ReportReason(StrEnum):
    OFFENSIVE = "offensive"
    IMPERSONATION = "impersonation"
    PERSONAL_DATA = "personalData"
    ADVERTISING = "advertising"


REPORT_BODIES = {
    ReportReason.OFFENSIVE: "This name is offensive or hateful.",
    ReportReason.IMPERSONATION: "This name pretends to be someone else.",
    ReportReason.PERSONAL_DATA: "This name gives away someone's personal details.",
    ReportReason.ADVERTISING: "This name is spam or advertising.",
}
"""A report takes no free text, which could copy the name to where erasure cannot find it."""
