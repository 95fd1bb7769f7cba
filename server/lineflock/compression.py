"""Response compression that does not stall the sockets of its process."""

from contextvars import copy_context

import gevent
from flask import Flask, Response
from flask_compress import Compress

# Compressing this much takes about a millisecond.
MAX_INLINE_BYTES = 32 * 1024


def init_compression(app: Flask) -> None:
    app.config["COMPRESS_REGISTER"] = False
    compress = Compress(app)

    @app.after_request
    def compress_response(response: Response) -> Response:
        if (response.content_length or 0) <= MAX_INLINE_BYTES:
            return compress.after_request(response)
        # The compressors release the GIL, so the event loop runs while a native thread works.
        context = copy_context()
        return gevent.get_hub().threadpool.apply(context.run, (compress.after_request, response))
