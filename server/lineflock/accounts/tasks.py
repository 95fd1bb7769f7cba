from smtplib import SMTPRecipientsRefused

from celery import shared_task
from flask_mail import Message
from sqlalchemy import delete, func

from lineflock.accounts.mail import send_mail
from lineflock.accounts.models import CODE_LIFETIME_MINUTES, SignInCode, UserSession
from lineflock.database import commit_transaction, db


# smtplib's exceptions derive from OSError.
@shared_task(
    autoretry_for=(OSError,),
    dont_autoretry_for=(SMTPRecipientsRefused,),
    retry_backoff=True,
    retry_backoff_max=30,
    max_retries=40,
)
def send_sign_in_code(email: str, code: str) -> None:
    body = (
        f"Your Lineflock sign-in code is {code}.\n\n"
        f"It works once, for the next {CODE_LIFETIME_MINUTES} minutes. "
        "If you didn't ask for it, you can ignore this email.\n"
    )
    send_mail(Message(f"{code} is your Lineflock code", recipients=[email], body=body))


@shared_task
def delete_expired_credentials() -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= func.now()))
    db.session.execute(delete(UserSession).where(UserSession.expires_at <= func.now()))
    commit_transaction()
