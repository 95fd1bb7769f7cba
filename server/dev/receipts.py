"""A stand-in for the store's receipt verification."""

import re
from datetime import timedelta

from lineflock.billing.verifier import VerifiedReceipt
from lineflock.database import get_current_time

RECEIPT_PATTERN = re.compile(r"dev-(?P<state>pro|expired):(?P<subscription_id>.{1,100})")
REMAINING_TIME = {"pro": timedelta(days=30), "expired": timedelta(days=-1)}


def verify_fake_receipt(receipt: str) -> VerifiedReceipt | None:
    """Accept `dev-pro:<subscription id>` and `dev-expired:<subscription id>`."""
    match = RECEIPT_PATTERN.fullmatch(receipt)
    if match is None:
        return None
    expires_at = get_current_time() + REMAINING_TIME[match["state"]]
    return VerifiedReceipt(match["subscription_id"], expires_at)
