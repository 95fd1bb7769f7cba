from datetime import datetime, timedelta

from tests.support.accounts import grant_pro, run_command
from tests.support.assertions import get_error


def redeem_receipt(member, receipt):
    return member.post("/me/subscription", json={"receipt": receipt})


def fetch_expiry_time(member):
    return datetime.fromisoformat(member.get("/me").json["proExpiresAt"])


def test_valid_receipt_grants_pro(owner):
    redeem_receipt(owner, "dev-pro:1")
    assert owner.get("/me").json["isPro"]


def test_expired_receipt_does_not_grant_pro(owner):
    assert not redeem_receipt(owner, "dev-expired:1").json["isPro"]


def test_older_receipt_does_not_shorten_pro(owner):
    redeem_receipt(owner, "dev-pro:1")
    assert redeem_receipt(owner, "dev-expired:1").json["isPro"]


def test_unknown_receipt_is_refused(owner):
    assert get_error(redeem_receipt(owner, "unknown")) == (400, "invalid_receipt")


def test_subscription_serves_only_one_account(owner, stranger):
    redeem_receipt(owner, "dev-pro:1")
    assert get_error(redeem_receipt(stranger, "dev-pro:1")) == (409, "receipt_in_use")


def test_server_without_a_verifier_refuses_every_receipt(app, owner, monkeypatch):
    monkeypatch.setitem(app.extensions, "receipt_verifier", None)
    assert get_error(redeem_receipt(owner, "dev-pro:1")) == (409, "store_unavailable")


def test_grant_extends_the_current_period(app, owner):
    grant_pro(owner)
    expected = fetch_expiry_time(owner) + timedelta(days=7)
    run_command(app, "billing", "grant-pro", "OWNER", "--days", "7")
    assert fetch_expiry_time(owner) == expected


def test_grant_to_an_unknown_account_fails(app):
    result = run_command(app, "billing", "grant-pro", "nobody")
    assert result.exit_code == 1
    assert "'nobody'" in result.output
