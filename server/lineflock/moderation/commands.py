"""The `flask moderation` commands."""

from uuid import UUID

import click
from flask.cli import AppGroup
from sqlalchemy import select

from lineflock.database import commit_transaction, db, get_current_time
from lineflock.drawings.access import load_drawing
from lineflock.drawings.services import mark_drawing_deleted
from lineflock.errors import ApiError
from lineflock.media import get_drawing_directory
from lineflock.moderation.models import Report
from lineflock.moderation.users import load_account_argument
from lineflock.realtime.revalidation import revalidate_sockets
from lineflock.schemas import MAX_SAFE_INTEGER, format_timestamp

commands = AppGroup("moderation", help="Review reports, and act on drawings and accounts.")


def format_report(report: Report) -> str:
    # `!r` escapes the control characters in users' text, which a terminal would interpret.
    reporter = report.reporter.email if report.reporter else "a deleted account"
    lines = [
        f"Report {report.id}: {report.subject_type}, {report.reason}",
        f"  Filed:    {format_timestamp(report.created_at)} by {reporter}",
        f"  Account:  {report.reported_user.username}",
        f"  Text:     {report.subject_text!r}",
    ]
    if report.details:
        lines.append(f"  Details:  {report.details!r}")
    if report.drawing_id:
        lines.append(f"  Drawing:  {report.drawing_id}")
        lines.append(f"  Media:    {get_drawing_directory(report.drawing_id)}")
    if report.resolved_at:
        lines.append(f"  Resolved: {format_timestamp(report.resolved_at)} {report.resolution!r}")
    return "\n".join(lines)


@commands.command("list-reports")
@click.option("--resolved", "is_resolved", is_flag=True, help="List resolved ones, newest first.")
@click.option("--limit", type=click.IntRange(1, 10_000), default=100, show_default=True)
def list_reports(is_resolved: bool, limit: int) -> None:
    """List the open reports, oldest first."""
    if is_resolved:
        statement = select(Report).where(Report.resolved_at.is_not(None)).order_by(Report.id.desc())
    else:
        statement = select(Report).where(Report.resolved_at.is_(None)).order_by(Report.id)
    reports = db.session.scalars(statement.limit(limit))
    click.echo("\n\n".join(map(format_report, reports)) or "No reports.")


@commands.command("resolve-report")
@click.argument("report_ids", type=click.IntRange(1, MAX_SAFE_INTEGER), nargs=-1, required=True)
@click.option("--note", required=True, help="The decision, which is stored with the report.")
def resolve_reports(report_ids: tuple[int, ...], note: str) -> None:
    """Close one or more open reports."""
    for report_id in set(report_ids):
        report = db.session.get(Report, report_id)
        if report is None or report.resolved_at is not None:
            raise click.ClickException(f"No open report has the id {report_id}; nothing changed.")
        report.resolved_at = get_current_time()
        report.resolution = note
    commit_transaction()
    click.echo(f"Resolved {', '.join(map(str, report_ids))}.")


@commands.command("take-down")
@click.argument("drawing_id", type=click.UUID)
@click.confirmation_option(prompt="Delete the drawing permanently?")
def take_down_drawing(drawing_id: UUID) -> None:
    """Delete a drawing and close it for everyone who has it open."""
    try:
        drawing = load_drawing(drawing_id, lock=True)
    except ApiError as error:
        raise click.ClickException(error.message) from error
    mark_drawing_deleted(drawing)
    commit_transaction()
    click.echo(f"Deleted {drawing.title!r}.")


@commands.command("suspend")
@click.argument("account")
def suspend_account(account: str) -> None:
    """Lock out ACCOUNT, a username or email address, and unlist its drawings."""
    user = load_account_argument(account)
    user.suspended_at = user.suspended_at or get_current_time()
    revalidate_sockets(user.id)
    commit_transaction()
    click.echo(f"Suspended {user.email}.")


@commands.command("unsuspend")
@click.argument("account")
def unsuspend_account(account: str) -> None:
    """End the suspension of ACCOUNT, a username or email address."""
    user = load_account_argument(account)
    user.suspended_at = None
    commit_transaction()
    click.echo(f"Unsuspended {user.email}.")
