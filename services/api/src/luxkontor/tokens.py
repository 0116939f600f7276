"""Random and derived secrets. The database stores only their hashes."""

import hashlib
import hmac
import re
import secrets

from pydantic import SecretStr

TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]{1,64}")


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def derive_token(secret_key: SecretStr, *, purpose: str, value: str) -> str:
    """Return a token that only the holder of secret_key can compute from purpose and value."""
    return hmac.new(secret_key.get_secret_value().encode(), f"{purpose}:{value}".encode(), "sha256").hexdigest()


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
