"""Stands in for SMTP: prints each sign-in code and serves it at `GET /dev/outbox?email=`."""

import re

from flask import Flask, request
from flask_mail import Message, email_dispatched

from lineflock.errors import ApiError

CODE_PATTERN = re.compile(r"\b\d{6}\b")


def init_outbox(app: Flask) -> None:
    codes_by_email: dict[str, str] = {}

    @email_dispatched.connect_via(app)
    def record_code(_app: Flask, message: Message) -> None:
        if match := CODE_PATTERN.search(message.body or ""):
            email = str(message.recipients[0])
            codes_by_email[email] = match.group()
            print(f"Sign-in code for {email}: {match.group()}", flush=True)

    def get_code() -> dict[str, str]:
        email = request.args["email"].strip().lower()
        if email not in codes_by_email:
            raise ApiError(404, "not_found", "The outbox holds no code for email.")
        return {"code": codes_by_email[email]}

    app.add_url_rule("/dev/outbox", view_func=get_code)
