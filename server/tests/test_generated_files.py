from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from dev.write_openapi import OPENAPI_PATH, render_openapi_document
from lineflock.database import db


def test_migrations_build_the_schema_of_the_models(app):
    with app.app_context():
        context = MigrationContext.configure(db.session.connection())

        assert compare_metadata(context, db.metadata) == []


def test_openapi_file_is_current(app):
    is_current = OPENAPI_PATH.read_text() == render_openapi_document(app)

    assert is_current, "run `npm run generate:api`"
