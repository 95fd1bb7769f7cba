import pytest

from lineflock.community import services
from tests.support.accounts import grant_pro
from tests.support.drawing_state import commit_operations, publish_drawing
from tests.support.operations import build_add


def publish_title(owner, title):
    return publish_drawing(owner, owner.create_drawing(title=title))


def search_titles(member, query=""):
    return [item["title"] for item in member.get_items("/community", q=query)]


def test_listing_describes_the_drawing_without_its_code(owner, editor, stranger, drawing):
    published = publish_drawing(owner, drawing)
    assert stranger.get_items("/community") == [
        {
            "id": drawing["id"],
            "title": drawing["title"],
            "ownerId": owner.id,
            "ownerUsername": "owner",
            "participantCount": 2,
            "thumbnailUrl": None,
            "updatedAt": published["updatedAt"],
        }
    ]


def test_drawing_made_private_is_unlisted(owner, drawing):
    publish_drawing(owner, drawing)
    owner.patch(f"/drawings/{drawing['id']}", json={"visibility": "private"})
    assert search_titles(owner) == []


def test_deleted_drawing_is_unlisted(owner, drawing):
    publish_drawing(owner, drawing)
    owner.delete(f"/drawings/{drawing['id']}")
    assert search_titles(owner, drawing["title"]) == []


def test_edit_moves_a_drawing_to_the_top(owner):
    first = publish_title(owner, "First")
    publish_title(owner, "Second")
    commit_operations(owner, build_add(first))
    assert search_titles(owner) == ["First", "Second"]


def test_search_results_are_paged(owner, monkeypatch):
    monkeypatch.setattr(services, "PAGE_SIZE", 2)
    grant_pro(owner)
    for title in ("Sea 1", "Sea 2", "Forest", "Sea 3"):
        publish_title(owner, title)
    assert search_titles(owner, "sea") == ["Sea 3", "Sea 2", "Sea 1"]


def test_search_follows_a_rename(owner):
    drawing = publish_title(owner, "Harbour")
    owner.patch(f"/drawings/{drawing['id']}", json={"title": "Forest"})
    assert (search_titles(owner, "harbour"), search_titles(owner, "forest")) == ([], ["Forest"])


@pytest.mark.parametrize(
    ("title", "query"),
    [
        ("Café", "CAFE"),
        ("cafe", "café"),
        ("Cafe\u0301", "café"),
        ("Straße", "strasse"),
        ("Łódź", "lodz"),
        ("Søndag", "sondag"),
        ("İstanbul ışık", "istanbul isik"),
        ("Ελλάς", "ΕΛΛΑΣ"),
        ("Mira’s cat", "mira's"),
        ("Sunflower", "flow"),
        ("Sunflower", "w"),
        ("Koi in a pond", "  pond   koi "),
        ("東京の夜", "夜"),
        ("Cats 🐈", "🐈"),
        ("100% blue", "%"),
        ("snake_case", "_"),
        ("a\\b", "\\"),
        ("(a&b|!c):*", "&b|!c):*"),
    ],
)
def test_search_finds_only_the_matching_title(owner, title, query):
    publish_title(owner, "Other")
    publish_title(owner, title)
    assert search_titles(owner, query) == [title]


def test_search_requires_every_word(owner):
    publish_title(owner, "Koi pond")
    assert search_titles(owner, "koi lake") == []


def test_title_with_nothing_searchable_is_still_listed(owner):
    publish_title(owner, "\u0301")
    assert search_titles(owner) == ["\u0301"]
