"""Signs and verifies the requests between the API and the payment service, in both directions."""

import hmac
import re
import time
from collections.abc import Mapping

from pydantic import SecretStr

from luxkontor.payments.errors import InvalidSignatureError

TIMESTAMP_HEADER = "Luxkontor-Timestamp"
SIGNATURE_HEADER = "Luxkontor-Signature"
MAX_AGE_SECONDS = 300


def create_signed_headers(secret: SecretStr, body: bytes) -> dict[str, str]:
    timestamp = str(int(time.time()))
    return {
        "Content-Type": "application/json",
        TIMESTAMP_HEADER: timestamp,
        SIGNATURE_HEADER: _calculate_signature(secret, timestamp, body),
    }


def verify_signature(secret: SecretStr, headers: Mapping[str, str], body: bytes) -> None:
    timestamp = headers.get(TIMESTAMP_HEADER, "")
    if not re.fullmatch(r"[0-9]{1,12}", timestamp) or abs(time.time() - int(timestamp)) > MAX_AGE_SECONDS:
        raise InvalidSignatureError(f"{TIMESTAMP_HEADER} must be a Unix time within {MAX_AGE_SECONDS} s of now")
    expected_signature = _calculate_signature(secret, timestamp, body)
    if not hmac.compare_digest(headers.get(SIGNATURE_HEADER, "").encode(), expected_signature.encode()):
        raise InvalidSignatureError(f"{SIGNATURE_HEADER} does not match the timestamp and the body")


def _calculate_signature(secret: SecretStr, timestamp: str, body: bytes) -> str:
    return hmac.new(secret.get_secret_value().encode(), f"{timestamp}.".encode() + body, "sha256").hexdigest()
