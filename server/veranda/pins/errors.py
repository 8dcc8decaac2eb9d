from veranda.core.errors import ApiError


class TooManyPinsError(ApiError):
    status_code = 409
    code = "too_many_pins"
