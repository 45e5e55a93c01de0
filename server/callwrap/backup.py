"""Backs up DATABASE_URL and FILES_DIRECTORY to one tar archive, or restores them from it."""

import argparse
import os
import shutil
import subprocess
import sys
import tarfile
from contextlib import suppress
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

import psycopg
from alembic import command
from psycopg.conninfo import conninfo_to_dict, make_conninfo
from pydantic import ValidationError

from callwrap.config import StorageSettings
from callwrap.database import build_conninfo
from callwrap.files.storage import FileStorage
from callwrap.migrations import build_alembic_config

OWNER_ONLY_UMASK = 0o077
DUMP_NAME = "database.dump"
UUID_GLOB = "????????-????-????-????-????????????"
STORED_FILE_GLOB = f"{UUID_GLOB}/{UUID_GLOB}"
TABLE_NAMES_SQL = "SELECT quote_ident(tablename) FROM pg_tables WHERE schemaname = current_schema"
# The new epoch makes each device send what the dump lacks. Sessions may have been revoked since.
AFTER_RESTORE_SQL = (
    "RESET search_path; UPDATE sync_state SET epoch = gen_random_uuid(); DELETE FROM sessions"
)
DELETIONS_SQL = "SELECT user_id_hash FROM deleted_accounts"
INSERT_DELETIONS_SQL = (
    "INSERT INTO deleted_accounts SELECT unnest(%s::text[]) ON CONFLICT DO NOTHING"
)


class BackupError(Exception):
    pass


def run_database_tool(tool: str, database_url: str, *options: str) -> None:
    """Passes the password in the environment, because other users can read the arguments."""
    parameters = conninfo_to_dict(build_conninfo(database_url))
    password = parameters.pop("password", None)
    subprocess.run(
        [tool, f"--dbname={make_conninfo('', **parameters)}", *options],
        env=os.environ | ({"PGPASSWORD": str(password)} if password else {}),
        stdout=subprocess.DEVNULL,
        check=True,
    )


def add_files(archive: tarfile.TarFile, files_directory: Path) -> None:
    """A stored file never changes, but it or its whole account may be deleted at any moment."""
    # `glob` would treat a missing or unreadable directory as an empty one.
    user_directories = [path for path in files_directory.iterdir() if path.match(UUID_GLOB)]
    for user_directory in user_directories:
        with suppress(FileNotFoundError):
            for path in user_directory.iterdir():
                with suppress(FileNotFoundError), path.open("rb") as file:
                    name = f"{user_directory.name}/{path.name}"
                    archive.addfile(archive.gettarinfo(arcname=name, fileobj=file), file)


def create_backup(settings: StorageSettings, archive_path: Path) -> None:
    """`archive_path` appears only once it is complete."""
    with TemporaryDirectory(dir=archive_path.parent) as directory:
        dump_path, partial_path = Path(directory, DUMP_NAME), Path(directory, "partial.tar")
        # Dumped before the files are read, so that the archive has each record's file.
        run_database_tool(
            "pg_dump", settings.database_url, "--format=custom", f"--file={dump_path}"
        )
        with partial_path.open("wb") as file:
            with tarfile.open(fileobj=file, mode="w", dereference=True) as archive:
                add_files(archive, settings.files_directory)
                # Last, because tarfile treats a truncated or damaged header as the archive's end.
                archive.add(dump_path, DUMP_NAME)
            file.flush()
            os.fsync(file.fileno())
        partial_path.replace(archive_path)


def parse_ids(path: Path) -> tuple[UUID, UUID]:
    """Return the user id and the file id of a `path` that matches STORED_FILE_GLOB."""
    return UUID(path.parent.name), UUID(path.name)


def extract_member(archive: tarfile.TarFile, member: tarfile.TarInfo, path: Path) -> None:
    source = archive.extractfile(member)
    if source is None:
        raise BackupError(f"{member.name} is not a regular file")
    with source, path.open("wb") as destination:
        shutil.copyfileobj(source, destination)
        destination.flush()
        os.fsync(destination.fileno())


def extract_archive(archive_path: Path, output_directory: Path, storage: FileStorage) -> None:
    """Extract the dump, and the files that `storage` lacks: a stored file never changes."""
    with tarfile.open(archive_path) as archive:
        if DUMP_NAME not in archive.getnames():
            raise BackupError(f"the archive is incomplete: it has no {DUMP_NAME}")
        for member in archive:
            path = Path(member.name)
            if member.name == DUMP_NAME:
                extract_member(archive, member, output_directory / DUMP_NAME)
            elif path.match(STORED_FILE_GLOB) and not storage.get_path(*parse_ids(path)).exists():
                user_directory = output_directory / path.parent.name
                user_directory.mkdir(exist_ok=True)
                extract_member(archive, member, user_directory / path.name)


def load_dump(database_url: str, dump_path: Path, replaced_table_names: list[str]) -> None:
    """One transaction, so that a failure changes nothing and no data has the previous epoch."""
    script_path = dump_path.with_suffix(".sql")
    subprocess.run(
        ["pg_restore", "--no-owner", "--no-privileges", f"--file={script_path}", dump_path],
        check=True,
    )
    options = ["--no-psqlrc", "--single-transaction", "--set=ON_ERROR_STOP=1"]
    if replaced_table_names:
        options.append(f"--command=DROP TABLE {', '.join(replaced_table_names)}")
    options += [f"--file={script_path}", f"--command={AFTER_RESTORE_SQL}"]
    run_database_tool("psql", database_url, *options)


def restore_backup(settings: StorageSettings, archive_path: Path, can_replace: bool) -> None:
    """`archive_path` may also be a bare dump in pg_dump's custom format."""
    with psycopg.connect(build_conninfo(settings.database_url)) as connection:
        table_names = [name for (name,) in connection.execute(TABLE_NAMES_SQL)]
        # Kept, so that no device offers to recover an account that was deleted after the backup.
        deleted_id_hashes = []
        if "deleted_accounts" in table_names:
            deleted_id_hashes = [id_hash for (id_hash,) in connection.execute(DELETIONS_SQL)]
    if table_names and not can_replace:
        raise BackupError("the database in DATABASE_URL has tables; pass --replace to drop them")
    storage = FileStorage(settings.files_directory)
    # The unpacked dump stays on the encrypted volume.
    settings.files_directory.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(dir=settings.files_directory) as directory:
        dump_path = Path(directory, DUMP_NAME)
        if tarfile.is_tarfile(archive_path):
            extract_archive(archive_path, Path(directory), storage)
        else:
            shutil.copyfile(archive_path, dump_path)
        load_dump(settings.database_url, dump_path, table_names)
        # After the dump, so that a failed restore brings back no file of a deleted account.
        for path in list(Path(directory).glob(STORED_FILE_GLOB)):
            storage.commit_upload(path, *parse_ids(path))
    command.upgrade(build_alembic_config(settings.database_url), "head")
    with psycopg.connect(build_conninfo(settings.database_url)) as connection:
        connection.execute(INSERT_DELETIONS_SQL, [deleted_id_hashes])


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m callwrap.backup", description=__doc__)
    parser.add_argument("action", choices=["create", "restore"])
    parser.add_argument("archive_path", type=Path)
    parser.add_argument("--replace", action="store_true", help="restore over existing tables")
    arguments = parser.parse_args()
    os.umask(OWNER_ONLY_UMASK)
    try:
        if arguments.action == "create":
            create_backup(StorageSettings(), arguments.archive_path)
        else:
            restore_backup(StorageSettings(), arguments.archive_path, arguments.replace)
    except (
        BackupError,
        OSError,
        ValidationError,
        psycopg.Error,
        subprocess.CalledProcessError,
        tarfile.TarError,
    ) as error:
        sys.exit(f"Cannot {arguments.action} {arguments.archive_path}: {error}")


if __name__ == "__main__":
    main()
