from fastapi import Request, Response


def set_cookie(request: Request, response: Response, name: str, value: str, *, max_age: int | None = None) -> None:
    """Set an HttpOnly, SameSite cookie that is Secure whenever PUBLIC_URL is https. max_age is in seconds."""
    is_https = request.app.state.settings.public_url.startswith("https://")
    response.set_cookie(name, value, max_age=max_age, httponly=True, samesite="lax", secure=is_https)
