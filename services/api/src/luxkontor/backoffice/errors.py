from luxkontor.errors import UnauthorizedError


class StaffSignInRequiredError(UnauthorizedError):
    """Answered with a redirect to the sign-in page."""
