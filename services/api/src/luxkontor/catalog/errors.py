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
