from uuid import uuid4

import pytest
from pydantic.alias_generators import to_camel

from callwrap.sync.schemas import SCHEMA_VERSION
from callwrap.sync.tables import RECORD_TABLES
from tests.support.records import (
    FUTURE_INSTANT,
    INSTANT,
    NEWER_INSTANT,
    OLDER_INSTANT,
    build_full_batch,
    build_record,
    build_records,
)
from tests.support.requests import get_error, send_concurrently
from tests.support.sync import SYNC_PATH, pull_page, pull_records, push_edits, push_records


@pytest.fixture
def shoot(client, user):
    """A shoot that the server already stores."""
    record = build_record("shoots")
    push_records(client, user, shoots=[record]).raise_for_status()
    return record


def test_pulled_records_equal_pushed_records(client, user):
    batch = build_full_batch(user)

    push_edits(client, user, **batch).raise_for_status()

    assert pull_page(client, user)["records"] == batch


@pytest.mark.parametrize("table", RECORD_TABLES, ids=lambda table: table.name)
def test_each_column_is_a_record_field(table):
    column_names = {to_camel(column.name) for column in table.c} - {"userId", "revision"}

    assert column_names == set(build_record(to_camel(table.name)))


def test_push_assigns_one_revision_per_applied_record(client, user):
    revision = pull_page(client, user)["revision"]

    response = push_records(client, user, shoots=build_records("shoots", 3))

    assert response.json() == {"revision": revision + 3}


def test_concurrent_pushes_receive_distinct_revisions(client, user):
    responses = send_concurrently(
        lambda: push_records(client, user, shoots=[build_record("shoots")]), request_count=10
    )

    assert len({response.json()["revision"] for response in responses}) == 10


def test_identical_resend_succeeds_without_new_revision(client, user):
    batch = build_full_batch(user)
    first_response = push_edits(client, user, **batch)

    second_response = push_edits(client, user, **batch)

    assert (second_response.status_code, second_response.json()) == (200, first_response.json())


def test_resend_with_other_utc_offset_is_identical(client, user, shoot):
    resent_shoot = shoot | {"updatedAt": "2027-01-12T00:00:00.123456-08:00"}

    assert push_records(client, user, shoots=[resent_shoot]).status_code == 200
    assert pull_records(client, user, "shoots") == [shoot]


@pytest.mark.parametrize(
    "changes", [{"rateCents": 5}, {"wrapTime": None}, {"deletedAt": NEWER_INSTANT}]
)
def test_edit_of_stored_version_replaces_it(client, user, shoot, changes):
    edited_shoot = shoot | changes | {"updatedAt": NEWER_INSTANT}

    push_records(client, user, {"shoots": [shoot]}, shoots=[edited_shoot])

    assert pull_records(client, user, "shoots") == [edited_shoot]


@pytest.mark.parametrize("updated_at", [OLDER_INSTANT, INSTANT], ids=["older", "equal"])
def test_different_record_that_is_not_newer_returns_409(client, user, shoot, updated_at):
    response = push_edits(client, user, shoots=[shoot | {"updatedAt": updated_at, "rateCents": 5}])

    assert response.status_code == 409
    assert response.json()["serverRecords"]["shoots"] == [shoot]


def test_conflict_does_not_block_other_records(client, user, shoot):
    new_shoot = build_record("shoots")

    push_records(client, user, shoots=[shoot | {"updatedAt": OLDER_INSTANT}, new_shoot])

    assert pull_records(client, user, "shoots") == [shoot, new_shoot]


@pytest.mark.parametrize(
    "base_instant", [None, OLDER_INSTANT, NEWER_INSTANT], ids=["creation", "stale", "restored"]
)
def test_newer_edit_of_other_version_returns_409(client, user, shoot, base_instant):
    base_records = {"shoots": [shoot | {"updatedAt": base_instant}]}
    edited_shoot = shoot | {"updatedAt": FUTURE_INSTANT, "rateCents": 5}

    response = push_records(client, user, base_records, shoots=[edited_shoot])

    assert (response.status_code, response.json()["serverRecords"]["shoots"]) == (409, [shoot])
    assert pull_records(client, user, "shoots") == [shoot]


def test_edit_of_missing_record_is_stored(client, user):
    item = build_record("wardrobeItems")
    base_records = {"wardrobeItems": [item | {"updatedAt": OLDER_INSTANT}]}

    push_records(client, user, base_records, wardrobeItems=[item])

    assert pull_records(client, user, "wardrobeItems") == [item]


def test_edit_is_stored_in_each_collection(client, user):
    batch = build_full_batch(user)
    push_edits(client, user, **batch)
    edited_batch = {
        collection: [record | {"updatedAt": "2101-01-01T00:00:00.000Z"}]
        for collection, [record] in batch.items()
    }

    push_records(client, user, batch, **edited_batch)

    assert pull_page(client, user)["records"] == edited_batch


@pytest.mark.parametrize("method", ["GET", "POST"])
@pytest.mark.parametrize("path", ["/sync", f"/sync?schemaVersion={SCHEMA_VERSION + 1}"])
def test_other_schema_version_returns_426_before_validation(client, user, method, path):
    body = {"records": {"paycheckPayments": []}}

    response = client.request(method, path, json=body, headers=user.auth_headers)

    assert get_error(response) == (426, "upgrade_required")


def test_batch_with_duplicate_id_stores_newest_version(client, user):
    newest_goal = build_record("goals", updatedAt=NEWER_INSTANT, targetCents=2)

    push_records(client, user, goals=[newest_goal, build_record("goals", targetCents=1)])

    assert pull_records(client, user, "goals") == [newest_goal]


def test_other_user_cannot_overwrite_record_with_same_id(client, user, shoot, create_user):
    push_records(client, create_user(), shoots=[shoot | {"updatedAt": NEWER_INSTANT}])

    assert pull_records(client, user, "shoots") == [shoot]


def test_other_user_cannot_read_record_through_conflict(client, shoot, create_user):
    response = push_records(client, create_user(), shoots=[shoot | {"updatedAt": OLDER_INSTANT}])

    assert list(response.json()) == ["revision"]


@pytest.mark.parametrize("changes", [{"id": str(uuid4())}, {"deletedAt": INSTANT}])
def test_creating_or_deleting_profile_returns_422(client, user, changes):
    response = push_records(client, user, profiles=[build_record("profiles", id=user.id) | changes])

    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"] == ["body", "records", "profiles", 0]


def test_invalid_record_returns_422_with_its_index(client, user):
    shoots = [build_record("shoots"), build_record("shoots", rateCents=0)]

    response = push_records(client, user, shoots=shoots)

    [violation] = response.json()["detail"]
    assert get_error(response) == (422, "validation_failed")
    assert violation["loc"] == ["body", "records", "shoots", 1, "rateCents"]


def test_statement_count_does_not_grow_with_batch_size(client, user, sql_statements):
    def count_statements(record_count):
        sql_statements.clear()
        push_records(client, user, shoots=build_records("shoots", record_count)).raise_for_status()
        return len(sql_statements)

    # A large body has its session checked once more, before it is read.
    assert [count_statements(count) for count in (1, 10, 100, 500)] == [4, 4, 5, 5]


@pytest.fixture
def _two_record_quota(monkeypatch):
    monkeypatch.setattr("callwrap.sync.push.MAX_ACCOUNT_RECORDS", 2)


@pytest.mark.usefixtures("_two_record_quota")
def test_push_past_record_quota_returns_422_for_new_records(client, user, shoot):
    response = push_edits(client, user, shoots=[shoot, build_record("shoots")])

    [violation] = response.json()["detail"]
    assert violation["type"] == "record_quota_exceeded"
    assert violation["loc"] == ["body", "records", "shoots", 1]


@pytest.mark.usefixtures("_two_record_quota")
def test_edit_succeeds_at_record_quota(client, user, shoot):
    response = push_edits(client, user, shoots=[shoot | {"updatedAt": NEWER_INSTANT}])

    assert response.status_code == 200


def test_push_returns_410_and_stores_nothing_for_other_epoch(client, user):
    body = {"records": {"shoots": [build_record("shoots")]}}

    response = client.post(f"{SYNC_PATH}&syncEpoch={uuid4()}", json=body, headers=user.auth_headers)

    assert get_error(response) == (410, "sync_epoch_changed")
    assert pull_records(client, user, "shoots") == []


@pytest.mark.parametrize(
    "field_times",
    [{f"field{index}": INSTANT for index in range(65)}, {"a" * 129: INSTANT}, {"notes": "today"}],
)
def test_push_rejects_invalid_field_times(client, user, field_times):
    shoot = build_record("shoots", changedAtByField=field_times)

    assert push_records(client, user, shoots=[shoot]).status_code == 422
