import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Message

SMTP_TIMEOUT_SECONDS = 20


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any TLS certificate."""

    def configure_host(self) -> smtplib.SMTP:
        mail = self.mail
        tls_context = ssl.create_default_context()
        host: smtplib.SMTP
        if mail.use_ssl:
            host = smtplib.SMTP_SSL(
                mail.server, mail.port, timeout=SMTP_TIMEOUT_SECONDS, context=tls_context
            )
        else:
            host = smtplib.SMTP(mail.server, mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if mail.use_tls:
            host.starttls(context=tls_context)
        if mail.username and mail.password:
            host.login(mail.username, mail.password)
        return host


def send_mail(message: Message) -> None:
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(message)
