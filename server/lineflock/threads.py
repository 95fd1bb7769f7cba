from collections.abc import Callable
from typing import TypeVar, TypeVarTuple

import gevent
from gevent.util import wrap_errors

from lineflock.errors import ApiError

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")


def run_in_thread(function: Callable[[*Arguments], Result], *args: *Arguments) -> Result:
    """Call `function` on a native thread, so that the event loop keeps serving sockets."""
    # gevent prints the traceback of an exception that leaves a pool thread, so return refusals.
    result: Result | ApiError = gevent.get_hub().threadpool.apply(
        wrap_errors((ApiError,), function), args
    )
    if isinstance(result, ApiError):
        raise result
    return result
