from datetime import timedelta

import pytest

from callwrap.jobs import run_cleanup
from callwrap.sync.file_cleanup import CLEANUP_GRACE_PERIOD
from tests.support.files import list_file_names, upload_file
from tests.support.records import INSTANT, build_record
from tests.support.sync import push_edits, push_records

LATEST_INSTANT = "2101-01-01T00:00:00.000Z"


@pytest.fixture
def file_id(client, user):
    return upload_file(client, user)


@pytest.fixture
def list_files_after_cleanup(context, settings, clock):
    def list_remaining_files(elapsed_duration=CLEANUP_GRACE_PERIOD):
        clock.shift(elapsed_duration)
        run_cleanup(context)
        return list_file_names(settings)

    return list_remaining_files


def push_attachment(client, user, file_id, **overrides):
    push_records(client, user, attachments=[build_record("attachments", id=file_id, **overrides)])


def push_photo(client, user, file_id, **overrides):
    profile = build_record("profiles", id=user.id, photoUrl=f"/files/{file_id}", **overrides)
    push_edits(client, user, profiles=[profile])


def test_cleanup_removes_file_of_deleted_attachment(
    client, user, file_id, list_files_after_cleanup
):
    push_attachment(client, user, file_id, deletedAt=INSTANT)

    assert list_files_after_cleanup() == []


def test_cleanup_keeps_file_during_grace_period(client, user, file_id, list_files_after_cleanup):
    push_attachment(client, user, file_id, deletedAt=INSTANT)

    assert list_files_after_cleanup(timedelta(days=6)) == [file_id]


def test_cleanup_keeps_upload_whose_record_has_not_synced(file_id, list_files_after_cleanup):
    assert list_files_after_cleanup(timedelta(days=1000)) == [file_id]


def test_cleanup_ignores_tombstone_of_other_user(
    client, create_user, file_id, list_files_after_cleanup
):
    push_attachment(client, create_user(), file_id, deletedAt=INSTANT)

    assert list_files_after_cleanup() == [file_id]


def test_cleanup_removes_only_replaced_photo(client, user, file_id, list_files_after_cleanup):
    push_photo(client, user, upload_file(client, user))
    push_photo(client, user, file_id, updatedAt=LATEST_INSTANT)

    assert list_files_after_cleanup() == [file_id]


def test_cleanup_removes_photo_that_lost_conflict(client, user, file_id, list_files_after_cleanup):
    push_photo(client, user, file_id, updatedAt=LATEST_INSTANT)
    push_photo(client, user, upload_file(client, user))

    assert list_files_after_cleanup() == [file_id]


@pytest.mark.parametrize(("elapsed_hours", "expected_names"), [(1, ["partial"]), (25, [])])
def test_cleanup_removes_staged_file_after_one_day(
    settings, list_files_after_cleanup, elapsed_hours, expected_names
):
    staging_directory = settings.files_directory / "staging"
    staging_directory.mkdir(parents=True)
    (staging_directory / "partial").touch()

    assert list_files_after_cleanup(timedelta(hours=elapsed_hours)) == expected_names
