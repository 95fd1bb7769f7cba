import pytest
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from lineflock.database import call_after_commit, commit_transaction, db
from lineflock.drawings import services
from tests.support.assertions import get_error


def test_health_answers_head(guest):
    assert guest.head("/health").status_code == 204


def test_readiness_passes_when_the_backing_services_answer(guest):
    assert guest.get("/ready").status_code == 204


def test_unknown_url_gets_a_json_error(guest):
    assert get_error(guest.get("/missing")) == (404, "not_found")


def test_unsupported_method_lists_the_allowed_ones(guest):
    response = guest.put("/join")

    assert get_error(response) == (405, "method_not_allowed")
    assert "POST" in response.allow


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b'"text"', b"\xff", b"[" * 30_000 + b"]" * 30_000],
    ids=["empty", "truncated", "array", "string", "invalid UTF-8", "deep nesting"],
)
def test_unusable_body_is_a_validation_error(owner, body):
    response = owner.post("/drawings", data=body, content_type="application/json")

    assert get_error(response) == (422, "validation_failed")


def test_json_response_is_not_cacheable(owner):
    assert owner.get("/me").headers.get("Cache-Control") == "no-store"


def test_oversized_body_is_refused(owner):
    assert owner.post("/drawings", json={"title": "x" * 100_000}).status_code == 413


def test_authentication_precedes_validation(guest):
    assert get_error(guest.post("/drawings", json={})) == (401, "unauthorized")


@pytest.mark.parametrize("cursor", ["x", "é", "bnVsbA=="])
def test_malformed_cursor_names_the_field(owner, cursor):
    response = owner.get("/drawings", query_string={"cursor": cursor})

    assert response.json["error"]["message"].startswith("cursor: ")


@pytest.mark.parametrize(
    ("exception", "expected_error"),
    [
        (RuntimeError("private detail"), (500, "internal_error")),
        (OperationalError("", {}, Exception("private detail")), (503, "service_unavailable")),
    ],
)
def test_server_fault_is_reported_without_its_details(
    owner, monkeypatch, exception, expected_error
):
    def raise_exception(*_):
        raise exception

    monkeypatch.setattr(services, "list_drawings", raise_exception)

    response = owner.get("/drawings")

    assert get_error(response) == expected_error
    assert "private detail" not in response.text


def test_response_repeats_a_valid_request_id(guest):
    assert guest.get("/health", headers={"X-Request-ID": "a-1"}).headers["X-Request-ID"] == "a-1"


def test_invalid_request_id_is_replaced(guest):
    assert guest.get("/health", headers={"X-Request-ID": "a b"}).headers["X-Request-ID"].isalnum()


def test_rollback_discards_side_effects(app):
    calls = []
    with app.app_context():
        db.session.execute(select(1))
        call_after_commit(calls.append, "rolled back")
        db.session.rollback()
        call_after_commit(calls.append, "committed")
        commit_transaction()

    assert calls == ["committed"]
