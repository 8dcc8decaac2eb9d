from veranda.core.errors import ApiError


class OwnerOnlyError(ApiError):
    status_code = 403
    code = "owner_only"


class HierarchyError(ApiError):
    """The role or member is not below the actor's highest role."""

    status_code = 403
    code = "hierarchy_violation"


class PermissionEscalationError(ApiError):
    """The change would grant a permission that the actor lacks."""

    status_code = 403
    code = "permission_escalation"


class OwnerCannotLeaveError(ApiError):
    status_code = 409
    code = "owner_cannot_leave"


class TooManyCommunitiesError(ApiError):
    status_code = 409
    code = "too_many_communities"


class CommunityNameMismatchError(ApiError):
    status_code = 422
    code = "community_name_mismatch"
