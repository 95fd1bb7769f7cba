import time

import gevent


def get_error(result):
    """Return `(status, code)` of an HTTP response or an acknowledgement, or None on success."""
    body = getattr(result, "json", result)
    if not isinstance(body, dict) or "error" not in body:
        return None
    return body["error"]["status"], body["error"]["code"]


def wait_until(get_value, timeout_seconds=60):
    """Return the first truthy result of `get_value`. Background greenlets run meanwhile."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"no truthy value within {timeout_seconds} seconds"
        gevent.sleep(0.01)
    return value
