import os
import shutil
import stat
import tarfile

import pytest
from alembic import command

from callwrap import backup
from callwrap.migrations import build_alembic_config
from dev.database import create_empty_database
from tests.support.accounts import SignedInUser, post_refresh, post_sign_in
from tests.support.files import PDF_BYTES, get_file, list_file_names, upload_file
from tests.support.records import build_full_batch, build_record
from tests.support.requests import get_error
from tests.support.sync import get_sync, pull_page, pull_records, push_edits, push_records

DUMP_SIGNATURE = b"PGDMP"


@pytest.fixture
def archive_path(tmp_path):
    return tmp_path / "backup.tar"


@pytest.fixture
def run_command(settings, archive_path, monkeypatch):
    def run_action(action, *options):
        monkeypatch.setattr("sys.argv", ["backup", action, str(archive_path), *options])
        backup.main()

    settings.files_directory.mkdir()
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setenv("FILES_DIRECTORY", str(settings.files_directory))
    previous_umask = os.umask(0o022)
    yield run_action
    os.umask(previous_umask)


def test_archive_is_readable_only_by_owner(run_command, archive_path):
    run_command("create")

    assert stat.S_IMODE(archive_path.stat().st_mode) == 0o600


def test_restore_on_new_host_returns_records_and_files(
    client, user, settings, run_command, reserve_database_url, start_worker, monkeypatch
):
    batch = build_full_batch(user)
    push_edits(client, user, **batch)
    file_id = upload_file(client, user)
    run_command("create")
    shutil.rmtree(settings.files_directory)
    new_database_url = reserve_database_url()
    create_empty_database(new_database_url)
    monkeypatch.setenv("DATABASE_URL", new_database_url)

    run_command("restore")

    new_client = start_worker(database_url=new_database_url)
    session = SignedInUser(post_sign_in(new_client, user.email))
    assert pull_page(new_client, session)["records"] == batch
    assert get_file(new_client, session, file_id).content == PDF_BYTES


def test_restore_makes_devices_sign_in_and_resend(client, user, run_command):
    epoch = pull_page(client, user)["syncEpoch"]
    run_command("create")

    run_command("restore", "--replace")

    assert get_error(post_refresh(client, user.refresh_token)) == (401, "invalid_token")
    session = SignedInUser(post_sign_in(client, user.email))
    assert get_error(get_sync(client, session, syncEpoch=epoch)) == (410, "sync_epoch_changed")


def test_restore_keeps_newer_files(client, user, settings, run_command):
    run_command("create")
    file_id = upload_file(client, user)

    run_command("restore", "--replace")

    assert list_file_names(settings) == [file_id]


def test_restore_migrates_bare_dump_of_earlier_release(
    run_command, archive_path, reserve_database_url, start_worker, monkeypatch
):
    database_url = reserve_database_url()
    create_empty_database(database_url)
    command.upgrade(build_alembic_config(database_url), "0008")
    backup.run_database_tool("pg_dump", database_url, "--format=custom", f"--file={archive_path}")
    monkeypatch.setenv("DATABASE_URL", database_url)

    run_command("restore", "--replace")

    assert start_worker(database_url=database_url).get("/health").status_code == 200


def test_restore_rejects_database_with_tables(run_command):
    run_command("create")

    with pytest.raises(SystemExit, match="pass --replace"):
        run_command("restore")


def test_restore_of_truncated_archive_keeps_database(client, user, run_command, archive_path):
    run_command("create")
    os.truncate(archive_path, archive_path.stat().st_size // 2)
    goals = [build_record("goals")]
    push_records(client, user, goals=goals)

    with pytest.raises(SystemExit, match="Cannot restore"):
        run_command("restore", "--replace")

    assert pull_records(client, user, "goals") == goals


def test_restore_rejects_archive_truncated_between_members(client, user, run_command, archive_path):
    upload_file(client, user)
    run_command("create")
    with tarfile.open(archive_path) as archive:
        os.truncate(archive_path, archive.getmembers()[-1].offset)

    with pytest.raises(SystemExit, match="the archive is incomplete"):
        run_command("restore", "--replace")


def test_failed_restore_leaves_no_file_of_deleted_account(
    client, user, settings, run_command, archive_path
):
    upload_file(client, user)
    run_command("create")
    client.delete("/account", headers=user.auth_headers).raise_for_status()
    archive_path.write_bytes(archive_path.read_bytes().replace(DUMP_SIGNATURE, b"XXXXX"))

    with pytest.raises(SystemExit, match="pg_restore"):
        run_command("restore", "--replace")

    assert list_file_names(settings) == []


def test_restore_keeps_stored_file_over_corrupt_copy(
    client, user, settings, run_command, archive_path
):
    file_id = upload_file(client, user)
    run_command("create")
    archive_path.write_bytes(archive_path.read_bytes().replace(PDF_BYTES, bytes(len(PDF_BYTES))))

    run_command("restore", "--replace")

    assert (settings.files_directory / user.id / file_id).read_bytes() == PDF_BYTES


def test_backup_skips_files_deleted_while_it_runs(
    client, user, settings, run_command, archive_path, monkeypatch
):
    for _ in range(3):
        upload_file(client, user)
    add_file = tarfile.TarFile.addfile

    def delete_account_files_and_add(archive, member, file):
        if member.name != backup.DUMP_NAME:
            shutil.rmtree(settings.files_directory / user.id)
        add_file(archive, member, file)

    monkeypatch.setattr(tarfile.TarFile, "addfile", delete_account_files_and_add)

    run_command("create")

    with tarfile.open(archive_path) as archive:
        [member, _dump] = archive.getmembers()
        assert archive.extractfile(member).read() == PDF_BYTES


def test_failed_backup_keeps_previous_archive(run_command, archive_path, settings):
    run_command("create")
    content = archive_path.read_bytes()
    settings.files_directory.rmdir()

    with pytest.raises(SystemExit, match="No such file or directory"):
        run_command("create")

    assert archive_path.read_bytes() == content
