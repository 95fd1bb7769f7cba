import json
import math

from hypothesis import HealthCheck, settings

# JSON values that parsers, validators and PostgreSQL tend to mishandle.
EDGE_VALUES = (
    None,
    True,
    "",
    "a\x00b",
    "a\ud800b",
    "0001-01-01T00:00:00+23:59",
    "x" * 5000,
    math.nan,
    -math.inf,
    1e308,
    5e-324,
    -1,
    2**31,
    10**400,
    {"\x00\ud800": 1},
    json.loads("[" * 200 + "]" * 200),
)

FUZZ_SETTINGS = settings(
    derandomize=True, database=None, deadline=None, suppress_health_check=list(HealthCheck)
)


def list_locations(value):
    """Return the key path of `value`, of each of its fields, and of the first item of each list."""
    keys = value if isinstance(value, dict) else [0] if isinstance(value, list) else []
    return [(), *((key, *location) for key in keys for location in list_locations(value[key]))]


def replace_value(value, location, replacement):
    """Return a copy of `value` with `replacement` at the key path `location`."""
    if not location:
        return replacement
    key, *remaining_keys = location
    result = value.copy()
    result[key] = replace_value(value[key], remaining_keys, replacement)
    return result


def reset_rate_limits(app):
    app.extensions["rate_limiter"].storage.reset()
