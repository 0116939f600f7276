from luxkontor.errors import ApiError


class ProjectConflictError(ApiError):
    """details is the current ProjectResponse."""

    status_code = 409
    code = "project_conflict"


class ProjectLimitReachedError(ApiError):
    status_code = 409
    code = "project_limit_reached"


class UnknownVariantError(ApiError):
    status_code = 422
    code = "unknown_variant"
