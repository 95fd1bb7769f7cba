"""Response compression that does not stall the sockets of its process."""

from contextvars import copy_context

from flask import Flask, Response
from flask_compress import Compress

from lineflock.threads import run_in_thread

# Compressing this much takes about a millisecond.
MAX_INLINE_BYTES = 32 * 1024
# On a page of paths, the default of 6 takes twice as long and saves a tenth of the bytes.
GZIP_LEVEL = 4


def init_compression(app: Flask) -> None:
    app.config.update(COMPRESS_REGISTER=False, COMPRESS_LEVEL=GZIP_LEVEL)
    compress = Compress(app)

    @app.after_request
    def compress_response(response: Response) -> Response:
        if (response.content_length or 0) <= MAX_INLINE_BYTES:
            return compress.after_request(response)
        # The compressors release the GIL, so the event loop runs while a native thread works.
        context = copy_context()
        return run_in_thread(lambda: context.run(compress.after_request, response))
