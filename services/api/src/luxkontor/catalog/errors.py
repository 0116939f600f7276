from luxkontor.errors import ApiError


class InvalidImageError(ApiError):
    status_code = 422
    code = "invalid_image"


class InvalidDatasheetError(ApiError):
    status_code = 422
    code = "invalid_datasheet"


class MediaTooLargeError(ApiError):
    status_code = 413
    code = "media_too_large"


class NoActiveVariantError(ApiError):
    status_code = 409
    code = "no_active_variant"

    def __init__(self, article_no: str) -> None:
        super().__init__(f"product {article_no!r} must have an active variant while it is active")
