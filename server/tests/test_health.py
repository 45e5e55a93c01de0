import pytest

from tests.support.requests import get_error


@pytest.fixture
def set_schema_revision(execute_sql):
    def set_revision(revision):
        execute_sql(f"UPDATE alembic_version SET version_num = '{revision}'")

    [head_revision] = execute_sql("SELECT version_num FROM alembic_version")
    yield set_revision
    set_revision(head_revision)


def test_health_returns_503_for_unwritable_files_directory(client, settings):
    settings.files_directory.touch()

    assert get_error(client.get("/health")) == (503, "storage_unavailable")


def test_health_returns_503_for_unapplied_migration(client, set_schema_revision):
    set_schema_revision("0008")

    assert get_error(client.get("/health")) == (503, "migrations_pending")


def test_health_accepts_migration_of_next_release(client, set_schema_revision):
    set_schema_revision("9999")

    assert client.get("/health").json() == {"status": "ok"}
