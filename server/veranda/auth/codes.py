"""Secret codes that a person reads and types."""

import hmac
import re
import secrets

from veranda.core.settings import get_settings

# Omits the characters that look alike: 0 and O, 1 and I.
CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
GROUP_LENGTH = 4


def generate_code(group_count: int) -> str:
    """Return a code such as `K7QM-2XPD`. Each group has 20 random bits."""
    return "-".join(
        "".join(secrets.choice(CODE_ALPHABET) for _ in range(GROUP_LENGTH))
        for _ in range(group_count)
    )


def hash_code(code: str) -> str:
    """Return the stored form of `code`, ignoring letter case, spaces and hyphens."""
    normalized_code = re.sub(r"[\s-]", "", code).upper()
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.new(secret_key.encode(), normalized_code.encode(), "sha256").hexdigest()
