import pytest

from dev.app import SECRET_KEY as DEV_SECRET_KEY
from lineflock.production import create_mail_config
from lineflock.production_settings import ProductionSettings
from lineflock.settings import read_environment
from tests.support.processes import create_production_environment, run_python


@pytest.fixture(autouse=True)
def environment(migrated_app, monkeypatch):
    with create_production_environment(migrated_app) as environment:
        for name, value in environment.items():
            monkeypatch.setenv(name, value)
        yield environment


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "0123456789abcdef"),
        ("SECRET_KEY", DEV_SECRET_KEY),
        ("DATABASE_URL", "sqlite:///lineflock.db"),
        ("REDIS_URL", "http://127.0.0.1"),
        ("SMTP_URL", "smtp://user:password@127.0.0.1"),
        ("MAIL_SENDER", "Lineflock"),
        ("MEDIA_DIRECTORY", "/missing/directory"),
        ("TRUSTED_PROXY_COUNT", "-1"),
    ],
)
def test_invalid_setting_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name) as exit_info:
        read_environment(ProductionSettings)

    assert value not in str(exit_info.value)


def test_postgres_scheme_is_accepted(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgres://127.0.0.1/lineflock")

    assert ProductionSettings().database_url == "postgresql+psycopg://127.0.0.1/lineflock"


def test_smtp_url_configures_flask_mail(monkeypatch):
    monkeypatch.setenv("SMTP_URL", "smtp+starttls://ada%40example.com:p%2Fw@mail.example.com")

    assert create_mail_config(ProductionSettings()) == {
        "MAIL_SERVER": "mail.example.com",
        "MAIL_PORT": 587,
        "MAIL_USE_SSL": False,
        "MAIL_USE_TLS": True,
        "MAIL_USERNAME": "ada@example.com",
        "MAIL_PASSWORD": "p/w",
        "MAIL_DEFAULT_SENDER": "Lineflock <no-reply@example.com>",
    }


def test_gunicorn_exits_and_names_every_missing_setting(environment):
    result = run_python(["-m", "gunicorn", "--bind", "127.0.0.1:0"], dict.fromkeys(environment, ""))

    assert result.returncode == 1
    assert [name for name in environment if name not in result.stderr] == []


def test_entry_imports_nothing_from_dev(environment):
    result = run_python(["-c", "import sys, wsgi; print('dev' in sys.modules)"], environment)

    assert result.stdout == "False\n"
