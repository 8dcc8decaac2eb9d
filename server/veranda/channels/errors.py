from veranda.core.errors import ApiError


class TooManyChannelsError(ApiError):
    status_code = 409
    code = "too_many_channels"
