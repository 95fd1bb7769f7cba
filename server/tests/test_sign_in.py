from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest
from pydantic import SecretStr
from sqlalchemy import func, select, update

from lineflock.accounts.models import SignInCode, UserSession
from lineflock.accounts.tasks import delete_expired_credentials
from lineflock.database import db
from tests.support.assertions import get_error

EMAIL = "ada@example.com"


def request_code(guest, email=EMAIL):
    assert guest.post("/auth/request-code", json={"email": email}).status_code == 204
    return guest.get("/dev/outbox", query_string={"email": email}).json["code"]


def verify_code(guest, code, email=EMAIL):
    return guest.post("/auth/verify", json={"email": email, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def advance_expiry(app, model, duration):
    with app.app_context():
        db.session.execute(update(model).values(expires_at=model.expires_at - duration))
        db.session.commit()


def test_first_sign_in_creates_a_free_account_without_a_username(guest):
    user = verify_code(guest, request_code(guest)).json["user"]

    assert (user["email"], user["username"], user["isPro"]) == (EMAIL, None, False)


def test_token_authenticates_requests(guest):
    body = verify_code(guest, request_code(guest)).json

    response = guest.get("/me", headers={"Authorization": f"Bearer {body['token']}"})

    assert response.json == body["user"]


@pytest.mark.parametrize("email", ["Owner@Example.COM", " owner@example.com\n"])
def test_email_ignores_case_and_surrounding_space(guest, owner, email):
    response = verify_code(guest, request_code(guest, email), email)

    assert response.json["user"]["id"] == owner.id


@pytest.mark.parametrize("separator", [" ", "-", "\u00a0", "\u200b"])
def test_pasted_code_ignores_separators(guest, separator):
    code = request_code(guest)

    assert verify_code(guest, f" {code[:3]}{separator}{code[3:]}\n").status_code == 200


def test_malformed_email_names_the_field(guest):
    response = guest.post("/auth/request-code", json={"email": "ada@example.com\nBcc: b@c.com"})

    assert get_error(response) == (422, "validation_failed")
    assert response.json["error"]["message"].startswith("email: ")


def test_wrong_code_is_refused(guest):
    code = request_code(guest)

    assert get_error(verify_code(guest, get_wrong_code(code))) == (400, "invalid_code")


def test_code_works_on_the_fifth_attempt(guest):
    code = request_code(guest)
    for _ in range(4):
        verify_code(guest, get_wrong_code(code))

    assert verify_code(guest, code).status_code == 200


def test_code_fails_after_five_wrong_attempts(guest):
    code = request_code(guest)
    for _ in range(5):
        verify_code(guest, get_wrong_code(code))

    assert get_error(verify_code(guest, code)) == (400, "code_expired")


def test_code_works_once_under_simultaneous_use(app, guest):
    code = request_code(guest)

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda _: verify_code(app.test_client(), code), range(4)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_code_expires_after_ten_minutes(app, guest):
    code = request_code(guest)

    advance_expiry(app, SignInCode, timedelta(minutes=10))

    assert get_error(verify_code(guest, code)) == (400, "code_expired")


def test_stored_hash_depends_on_the_server_secret(app, guest, monkeypatch):
    code = request_code(guest)

    monkeypatch.setattr(app.extensions["settings"], "secret_key", SecretStr("x" * 32))

    assert get_error(verify_code(guest, code)) == (400, "invalid_code")


def test_sixth_request_for_an_email_in_an_hour_is_refused(guest):
    for _ in range(5):
        request_code(guest)

    response = guest.post("/auth/request-code", json={"email": EMAIL.upper()})

    assert get_error(response) == (429, "rate_limited")


@pytest.mark.parametrize("url", ["/drawings", "/join"])
def test_account_without_a_username_cannot_take_part(guest, drawing, url):
    token = verify_code(guest, request_code(guest)).json["token"]
    body = {"id": str(uuid4()), "title": "Harbour", "code": drawing["joinCode"]}

    response = guest.post(url, json=body, headers={"Authorization": f"Bearer {token}"})

    assert get_error(response) == (403, "username_required")


def test_code_is_bound_to_its_email(guest):
    code = request_code(guest)

    assert get_error(verify_code(guest, code, "eve@example.com")) == (400, "code_expired")


def test_new_code_resets_the_attempt_count(guest):
    code = request_code(guest)
    for _ in range(5):
        verify_code(guest, get_wrong_code(code))

    assert verify_code(guest, request_code(guest)).status_code == 200


def test_addresses_of_one_ipv6_network_share_a_limit(app, guest, monkeypatch):
    monkeypatch.setattr(app.extensions["settings"], "sign_in_codes_per_address_per_hour", 1)

    statuses = [
        guest.post(
            "/auth/request-code", json={"email": EMAIL}, environ_base={"REMOTE_ADDR": address}
        ).status_code
        for address in ["2001:db8::1", "2001:db8::2", "2001:db8:0:1::1"]
    ]

    assert statuses == [204, 429, 204]


def test_expired_session_is_refused(app, owner):
    advance_expiry(app, UserSession, timedelta(days=91))

    assert get_error(owner.get("/me")) == (401, "unauthorized")


@pytest.mark.parametrize("model", [SignInCode, UserSession])
def test_cleanup_deletes_only_expired_rows(app, guest, create_member, model):
    request_code(guest, create_member().email)
    advance_expiry(app, model, timedelta(days=91))
    request_code(guest, create_member().email)

    delete_expired_credentials()

    with app.app_context():
        assert db.session.scalar(select(func.count()).select_from(model)) == 1
