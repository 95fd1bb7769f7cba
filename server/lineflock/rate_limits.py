"""Rate limits keyed by any value, for routes and socket events alike."""

from ipaddress import IPv6Address, ip_address, ip_network

from flask import Flask, current_app
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from limits import parse
from limits.strategies import RateLimiter

from lineflock.errors import ApiError


def init_rate_limits(app: Flask) -> None:
    limiter = Limiter(get_client_network, app=app, strategy="moving-window")
    app.extensions["rate_limiter"] = limiter.limiter


def get_rate_limiter() -> RateLimiter:
    rate_limiter: RateLimiter = current_app.extensions["rate_limiter"]
    return rate_limiter


def get_client_network() -> str:
    """Return the client's IPv4 address, or its IPv6 /64 prefix, which one host can hold whole."""
    address = ip_address(get_remote_address())
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((address, 64), strict=False))
    return str(address)


class RateLimit:
    """A limit such as `RateLimit("chat messages", "10 per 10 seconds")`."""

    def __init__(self, name: str, rate: str) -> None:
        self._name = name
        self._rate = rate
        self._limit = parse(rate)

    def consume_quota(self, key: object) -> None:
        """Count one use by `key`, or raise 429 when none is left."""
        if not get_rate_limiter().hit(self._limit, self._name, str(key)):
            raise self._create_error()

    def check_quota(self, key: object) -> None:
        """Raise 429 when `key` has no use left, without counting one."""
        if not get_rate_limiter().test(self._limit, self._name, str(key)):
            raise self._create_error()

    def _create_error(self) -> ApiError:
        return ApiError(429, "rate_limited", f"The limit on {self._name} is {self._rate}.")
