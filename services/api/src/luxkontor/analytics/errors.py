from luxkontor.errors import ApiError


class ConsentRequiredError(ApiError):
    status_code = 403
    code = "consent_required"
