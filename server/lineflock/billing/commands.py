"""The `flask billing` commands."""

from datetime import timedelta

import click
from flask.cli import AppGroup

from lineflock.database import commit_transaction, get_current_time
from lineflock.moderation.users import load_account_argument
from lineflock.schemas import format_timestamp

commands = AppGroup("billing", help="Grant and revoke Pro.")


@commands.command("grant-pro")
@click.argument("account")
@click.option("--days", type=click.IntRange(1, 3650), default=30, show_default=True)
def grant_pro(account: str, days: int) -> None:
    """Add days of Pro to ACCOUNT, a username or email address."""
    user = load_account_argument(account)
    now = get_current_time()
    user.pro_expires_at = max(now, user.pro_expires_at or now) + timedelta(days=days)
    commit_transaction()
    click.echo(f"{user.email} has Pro until {format_timestamp(user.pro_expires_at)}.")


@commands.command("revoke-pro")
@click.argument("account")
def revoke_pro(account: str) -> None:
    """Return ACCOUNT, a username or email address, to the free plan."""
    user = load_account_argument(account)
    user.pro_expires_at = None
    commit_transaction()
    click.echo(f"{user.email} is on the free plan.")
