from collections.abc import Callable
from datetime import datetime
from typing import NamedTuple


class VerifiedReceipt(NamedTuple):
    # The store's id for the subscription, which stays the same across renewals.
    subscription_id: str
    expires_at: datetime


# Asks the store about a receipt, and returns None when the store does not recognize it.
ReceiptVerifier = Callable[[str], VerifiedReceipt | None]
