from veranda.core.errors import ApiError


class EveryoneRoleError(ApiError):
    """Only the permissions of @everyone can change."""

    status_code = 409
    code = "everyone_role_immutable"


class TooManyRolesError(ApiError):
    status_code = 409
    code = "too_many_roles"
