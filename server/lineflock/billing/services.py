from flask import current_app
from sqlalchemy.dialects.postgresql import insert

from lineflock.accounts.authentication import lock_user
from lineflock.accounts.models import User
from lineflock.billing.models import Subscription
from lineflock.billing.verifier import ReceiptVerifier, VerifiedReceipt
from lineflock.database import db
from lineflock.errors import ApiError


def verify_receipt(receipt: str) -> VerifiedReceipt:
    verifier: ReceiptVerifier | None = current_app.extensions["receipt_verifier"]
    if verifier is None:
        raise ApiError(409, "store_unavailable", "The server has no receipt verifier.")
    verified_receipt = verifier(receipt)
    if verified_receipt is None:
        raise ApiError(400, "invalid_receipt", "The store does not recognize the receipt.")
    return verified_receipt


def redeem_receipt(user: User, receipt: str) -> None:
    """Extend Pro to the receipt's expiry time. An older receipt never shortens it."""
    subscription_id, expires_at = verify_receipt(receipt)
    lock_user(user)
    statement = insert(Subscription).values(id=subscription_id, user_id=user.id)
    db.session.execute(statement.on_conflict_do_nothing())
    if db.session.get_one(Subscription, subscription_id).user_id != user.id:
        raise ApiError(409, "receipt_in_use", "The subscription belongs to another account.")
    user.pro_expires_at = max(expires_at, user.pro_expires_at or expires_at)
