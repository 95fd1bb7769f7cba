"""Response compression that does not stall the sockets of its process."""

from contextvars import copy_context

from flask import Flask, Response
from flask_compress import Compress

from lineflock.threads import run_in_thread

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
        return run_in_thread(lambda: context.run(compress.after_request, response))
