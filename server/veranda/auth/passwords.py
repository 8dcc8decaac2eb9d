import unicodedata

from flask_bcrypt import Bcrypt

from veranda.core.threads import run_in_thread

bcrypt = Bcrypt()


def hash_password(password: str) -> str:
    password_hash: bytes = run_in_thread(
        bcrypt.generate_password_hash, normalize_password(password)
    )
    return password_hash.decode()


def verify_password(password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        # Take as long as a real check, so that timing does not reveal which accounts exist.
        hash_password(password)
        return False
    is_match: bool = run_in_thread(
        bcrypt.check_password_hash, password_hash, normalize_password(password)
    )
    return is_match


def normalize_password(password: str) -> str:
    """Keyboards differ in whether they compose accented letters."""
    return unicodedata.normalize("NFKC", password)
