import smtplib
import ssl
from unittest.mock import Mock

import pytest
from aiosmtpd.controller import Controller

from lineflock.accounts.tasks import send_sign_in_code
from tests.support.processes import find_free_port


class RecordingHandler:
    def __init__(self):
        self.envelopes = []
        self.failure_count = 0

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.failure_count > 0:
            self.failure_count -= 1
            return "451 Try again later"
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
def mail_state(app, monkeypatch):
    monkeypatch.setattr(app.extensions["mail"], "suppress", False)
    monkeypatch.setattr(app.extensions["mail"], "port", find_free_port())
    return app.extensions["mail"]


@pytest.fixture
def smtp_handler(mail_state):
    controller = Controller(RecordingHandler(), "127.0.0.1", mail_state.port, ready_timeout=60)
    controller.start()
    yield controller.handler
    controller.stop()


def test_code_is_delivered_by_smtp(smtp_handler):
    send_sign_in_code.delay("ada@example.com", "012345")

    [envelope] = smtp_handler.envelopes
    assert envelope.rcpt_tos == ["ada@example.com"]
    assert b"012345" in envelope.content


def test_temporary_smtp_failure_is_retried(smtp_handler):
    smtp_handler.failure_count = 2

    send_sign_in_code.delay("ada@example.com", "012345")

    assert len(smtp_handler.envelopes) == 1


def test_starttls_verifies_the_certificate(mail_state, monkeypatch):
    host = Mock()
    monkeypatch.setattr(smtplib, "SMTP", Mock(return_value=host))
    monkeypatch.setattr(mail_state, "use_tls", True)

    send_sign_in_code("ada@example.com", "012345")

    assert host.starttls.call_args.kwargs["context"].verify_mode == ssl.CERT_REQUIRED
