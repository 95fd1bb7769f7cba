from uuid import uuid4

import pytest

from lineflock.palettes import services
from tests.support.assertions import get_error

PALETTE_URL = f"/palettes/{uuid4()}"
EARLIEST_TIME, MIDDLE_TIME, LATEST_TIME = (f"2026-01-0{day}T00:00:00Z" for day in (1, 2, 3))


def save_palette(member, url=PALETTE_URL, **fields):
    body = {"name": "Sea", "swatches": ["#1a2b3c"], "updatedAt": MIDDLE_TIME, **fields}
    return member.put(url, json=body)


def fetch_names(member):
    return [palette["name"] for palette in member.get_items("/palettes")]


def test_swatches_are_stored_in_upper_case(owner):
    save_palette(owner)
    assert owner.get_items("/palettes")[0]["swatches"] == ["#1A2B3C"]


def test_later_edit_replaces_the_palette(owner):
    save_palette(owner)
    save_palette(owner, name="Ocean", updatedAt=LATEST_TIME)
    assert fetch_names(owner) == ["Ocean"]


def test_earlier_edit_receives_the_stored_palette(owner):
    save_palette(owner)
    assert save_palette(owner, name="Pond", updatedAt=EARLIEST_TIME).json["name"] == "Sea"


def test_stale_edit_does_not_restore_a_deleted_palette(owner):
    save_palette(owner, updatedAt=EARLIEST_TIME)
    owner.delete(PALETTE_URL, query_string={"updatedAt": LATEST_TIME})
    assert save_palette(owner).json["isDeleted"]
    assert fetch_names(owner) == []


def test_deletion_that_arrives_before_the_palette_still_wins(owner):
    owner.delete(PALETTE_URL, query_string={"updatedAt": MIDDLE_TIME})
    save_palette(owner)
    assert fetch_names(owner) == []


def test_edit_after_the_deletion_restores_the_palette(owner):
    owner.delete(PALETTE_URL, query_string={"updatedAt": EARLIEST_TIME})
    save_palette(owner)
    assert fetch_names(owner) == ["Sea"]


def test_stale_deletion_keeps_a_later_edit(owner):
    save_palette(owner)
    owner.delete(PALETTE_URL, query_string={"updatedAt": EARLIEST_TIME})
    assert fetch_names(owner) == ["Sea"]


def test_deletion_without_a_time_wins_over_a_clock_in_the_future(owner):
    save_palette(owner, updatedAt="2999-01-01T00:00:00Z")
    owner.delete(PALETTE_URL)
    assert fetch_names(owner) == []


def test_deletions_are_listed_on_request(owner):
    save_palette(owner)
    owner.delete(PALETTE_URL)
    [palette] = owner.get_items("/palettes", includeDeleted="true")
    assert (palette["isDeleted"], palette["name"]) == (True, "")


def test_two_accounts_can_use_the_same_palette_id(owner, stranger):
    save_palette(owner)
    save_palette(stranger, name="Forest", updatedAt=LATEST_TIME)
    assert (fetch_names(owner), fetch_names(stranger)) == (["Sea"], ["Forest"])


def test_pages_hold_every_palette_once(owner, monkeypatch):
    monkeypatch.setattr(services, "PAGE_SIZE", 2)
    for name in "ABCDE":
        save_palette(owner, f"/palettes/{uuid4()}", name=name)
    assert sorted(fetch_names(owner)) == list("ABCDE")


def test_palette_past_the_limit_is_refused(owner, monkeypatch):
    monkeypatch.setattr(services, "MAX_PALETTE_COUNT", 1)
    save_palette(owner)
    response = save_palette(owner, f"/palettes/{uuid4()}")
    assert get_error(response) == (409, "palette_limit_exceeded")


@pytest.mark.parametrize(
    "fields", [{"name": " "}, {"swatches": ["blue"]}, {"swatches": ["#000000"] * 33}]
)
def test_invalid_palette_is_refused(owner, fields):
    assert get_error(save_palette(owner, **fields)) == (422, "validation_failed")
