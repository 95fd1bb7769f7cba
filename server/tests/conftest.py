import itertools

import flask_migrate
import pytest

from dev.app import create_app
from dev.databases import create_temporary_database
from dev.environment import DevEnvironment
from lineflock.database import db
from tests.support.members import sign_up_member


@pytest.fixture(scope="session")
def migrated_app(tmp_path_factory):
    with create_temporary_database(DevEnvironment().database_url) as database_url:
        app = create_app(database_url, tmp_path_factory.mktemp("media"))
        with app.app_context():
            flask_migrate.upgrade()
        yield app
        with app.app_context():
            db.engine.dispose()


@pytest.fixture
def app(migrated_app):
    """The application, with empty tables, no sockets and unused rate limits."""
    yield migrated_app
    for sid in list(migrated_app.extensions["connections"]):
        migrated_app.extensions["socketio"].server.disconnect(sid)
    migrated_app.extensions["rate_limiter"].storage.reset()
    with migrated_app.app_context():
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()


@pytest.fixture
def guest(app):
    return app.test_client()


@pytest.fixture
def create_member(app):
    numbers = itertools.count(1)
    return lambda username=None: sign_up_member(app, username or f"member_{next(numbers)}")


@pytest.fixture
def owner(create_member):
    return create_member("owner")


@pytest.fixture
def drawing(owner):
    return owner.create_drawing()


@pytest.fixture
def editor(create_member, drawing):
    member = create_member("editor")
    member.join(drawing)
    return member


@pytest.fixture
def viewer(create_member, owner, drawing):
    member = create_member("viewer")
    member.join(drawing)
    owner.patch(f"/drawings/{drawing['id']}/participants/{member.id}", json={"role": "viewer"})
    return member


@pytest.fixture
def stranger(create_member):
    return create_member("stranger")
