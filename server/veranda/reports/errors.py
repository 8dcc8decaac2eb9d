from veranda.core.errors import ApiError


class ReportClosedError(ApiError):
    """Another reviewer has already closed the report."""

    status_code = 409
    code = "report_closed"


class ReportActionUnavailableError(ApiError):
    """The reviewer may not take the action, or it no longer applies."""

    status_code = 409
    code = "report_action_unavailable"
