from types import SimpleNamespace

import pytest
from sqlalchemy import select

from lineflock.database import db
from lineflock.operations.column_parameters import ColumnParameters
from lineflock.operations.models import Path

PARAMETERS = ColumnParameters("path", Path.sequence_number, Path.image_url)


def encode_values(values):
    return PARAMETERS.encode_rows(
        [SimpleNamespace(sequence_number=number, image_url=url) for number, url in values]
    )


@pytest.mark.parametrize(
    "values",
    [[], [(1, None)], [(1, None), (2, "NULL"), (3, '{"a\\n", é}'), (4, None)]],
    ids=["no rows", "one null", "special characters"],
)
def test_rows_reach_the_database_unchanged(app, values):
    with app.app_context():
        rows = db.session.execute(select(PARAMETERS.select_rows()), encode_values(values)).all()

    assert rows == values


def test_line_feed_in_a_value_is_refused():
    with pytest.raises(ValueError, match="path_image_url"):
        encode_values([(1, "first\nsecond")])
