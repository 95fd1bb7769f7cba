from time import monotonic


class TokenBucket:
    """A rate limit for one socket, which allows a burst of one second's tokens."""

    def __init__(self, tokens_per_second: int) -> None:
        self._tokens_per_second = tokens_per_second
        self._token_count = float(tokens_per_second)
        self._refill_time = monotonic()

    def take_token(self) -> bool:
        """Remove one token. Return false when the bucket is empty."""
        now = monotonic()
        refill_count = (now - self._refill_time) * self._tokens_per_second
        self._token_count = min(self._token_count + refill_count, self._tokens_per_second)
        self._refill_time = now
        if self._token_count < 1:
            return False
        self._token_count -= 1
        return True
