from veranda.core.errors import ApiError


class PrivacyRefusedError(ApiError):
    """A privacy setting or a block refuses the contact. The two are indistinguishable."""

    status_code = 403
    code = "privacy_refused"
