"""Single-use codes that prove access to an email address."""

import hmac
import secrets
from datetime import timedelta
from typing import Any

from sqlalchemy.dialects.postgresql import insert

from lineflock.accounts.models import CODE_LIFETIME_MINUTES, SignInCode
from lineflock.accounts.tasks import send_sign_in_code
from lineflock.database import call_after_commit, commit_transaction, db, get_current_time
from lineflock.errors import ApiError
from lineflock.rate_limits import RateLimit
from lineflock.settings import get_settings

MAX_ATTEMPT_COUNT = 5
EMAIL_RATE_LIMIT = RateLimit("sign-in codes for one email address", "5 per hour")


def hash_code(email: str, code: str) -> str:
    """Hash with the server's secret: an unkeyed hash of six digits is trivial to reverse."""
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.new(secret_key.encode(), f"{email}:{code}".encode(), "sha256").hexdigest()


def issue_code(email: str, client_address: str) -> None:
    """Replace the code of `email`, and mail the new one after the commit."""
    address_rate = f"{get_settings().sign_in_codes_per_address_per_hour} per hour"
    RateLimit("sign-in codes for one network address", address_rate).consume_quota(client_address)
    EMAIL_RATE_LIMIT.consume_quota(email)

    code = f"{secrets.randbelow(1_000_000):06}"
    expires_at = get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    values = {"code_hash": hash_code(email, code), "attempt_count": 0, "expires_at": expires_at}
    db.session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    # Celery logs `argsrepr` in place of the arguments.
    task_options: dict[str, Any] = {"argsrepr": "(redacted)", "expires": expires_at}
    call_after_commit(send_sign_in_code.apply_async, (email, code), **task_options)


def redeem_code(email: str, code: str) -> None:
    """Delete the code of `email` if it equals `code`. Otherwise commit the attempt and raise."""
    stored_code = db.session.get(SignInCode, email, with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= get_current_time()
        or stored_code.attempt_count >= MAX_ATTEMPT_COUNT
    ):
        message = f"The code is expired, used, or past {MAX_ATTEMPT_COUNT} attempts."
        raise ApiError(400, "code_expired", message)
    if not hmac.compare_digest(stored_code.code_hash, hash_code(email, code)):
        stored_code.attempt_count += 1
        commit_transaction()
        raise ApiError(400, "invalid_code", "code does not match the latest code for email.")
    db.session.delete(stored_code)
