"""Argon2 password hashes, computed in a thread so that the event loop keeps serving requests."""

import asyncio
import unicodedata

from passlib.context import CryptContext

# The parameters that the OWASP Password Storage Cheat Sheet recommends for Argon2id. memory_cost is in KiB.
PASSWORD_CONTEXT = CryptContext(["argon2"], argon2__memory_cost=19456, argon2__time_cost=2, argon2__parallelism=1)


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(PASSWORD_CONTEXT.hash, _normalize_password(password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Check password. With password_hash None, return False after the same amount of work."""
    return await asyncio.to_thread(PASSWORD_CONTEXT.verify, _normalize_password(password), password_hash)


def _normalize_password(password: str) -> str:
    # Keyboards encode an umlaut as either one or two code points.
    return unicodedata.normalize("NFC", password)
