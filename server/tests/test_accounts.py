import jwt
import pytest

from lineflock.accounts.models import User
from lineflock.database import db
from tests.support.assertions import get_error


def test_username_is_trimmed(owner):
    owner.put("/me/username", json={"username": " Ada_1815 "})

    assert owner.get("/me").json["username"] == "Ada_1815"


@pytest.mark.parametrize("username", ["ab", "a" * 21, "ada lovelace", "äda", "ada\x00", 123])
def test_invalid_username_is_refused(owner, username):
    response = owner.put("/me/username", json={"username": username})

    assert get_error(response) == (422, "validation_failed")


def test_username_is_unique_ignoring_case(owner, stranger):
    response = stranger.put("/me/username", json={"username": owner.username.upper()})

    assert get_error(response) == (409, "username_taken")


def test_user_can_change_the_case_of_their_username(owner):
    assert owner.put("/me/username", json={"username": "OWNER"}).json["username"] == "OWNER"


def test_setting_a_username_accepts_the_rules(app, owner):
    with app.app_context():
        assert db.session.get(User, owner.id).rules_accepted_at is not None


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Basic YTpi", "Bearer é"])
def test_malformed_authorization_is_refused(guest, header):
    assert get_error(guest.get("/me", headers={"Authorization": header})) == (401, "unauthorized")


def test_token_signed_with_another_secret_is_refused(owner):
    claims = jwt.decode(owner.token, options={"verify_signature": False})
    owner.token = jwt.encode(claims, jwt.Key.from_secret("x" * 32))

    assert get_error(owner.get("/me")) == (401, "unauthorized")


def test_sign_out_revokes_the_token(owner):
    owner.post("/auth/sign-out")

    assert get_error(owner.get("/me")) == (401, "unauthorized")


def test_sign_out_closes_only_the_sockets_of_its_token(owner, create_member):
    other_device = create_member(owner.username)
    sockets = [owner.connect(), other_device.connect()]

    owner.post("/auth/sign-out")

    assert [socket.is_connected() for socket in sockets] == [False, True]
