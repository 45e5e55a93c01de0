from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from sqlmodel import SQLModel

from callwrap.auth.sessions import SESSION_IDLE_LIFETIME, start_session
from callwrap.jobs import run_cleanup
from callwrap.users import lock_user
from tests.support.accounts import (
    SignedInUser,
    get_account,
    post_password_reset,
    post_refresh,
    post_sign_in,
)
from tests.support.billing import build_invoice, post_billing_event
from tests.support.files import list_file_names, upload_file
from tests.support.identity import post_identity
from tests.support.records import INSTANT, build_full_batch, build_record
from tests.support.sync import get_sync, push_edits, push_records

BLOCKED_CONNECTIONS_SQL = (
    "SELECT pid FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def delete_account(client, user):
    client.delete("/account", headers=user.auth_headers).raise_for_status()


def find_tables_with_user(execute_sql, user):
    return {
        name
        for name in SQLModel.metadata.tables
        if execute_sql(f"SELECT 1 FROM {name} WHERE {name}::text ~ '{user.id}|{user.email}'")
    }


def test_deletion_removes_every_row(client, user, create_user, execute_sql, monkeypatch):
    push_edits(client, user, **build_full_batch(user))
    push_records(client, user, attachments=[build_record("attachments", deletedAt=INSTANT)])
    monkeypatch.setattr("callwrap.auth.sessions.MAX_ACCOUNT_SESSIONS", 1)
    user = SignedInUser(post_identity(client, "apple", email=user.email))
    post_password_reset(client, user.email)
    post_billing_event(client, build_invoice(user))
    create_user(referralCode=get_account(client, user).json()["referral"]["code"])
    child_tables = {name for name, table in SQLModel.metadata.tables.items() if table.foreign_keys}
    assert find_tables_with_user(execute_sql, user) == {"users", *child_tables}

    delete_account(client, user)

    assert find_tables_with_user(execute_sql, user) == set()


def test_deletion_status_is_true_only_for_deleted_account(client, user, create_user):
    other_user = create_user()

    delete_account(client, user)

    statuses = [
        client.get(f"/account/deletions/{user_id}", headers=other_user.auth_headers).json()
        for user_id in (user.id, other_user.id, UUID(int=1))
    ]
    assert [status["isDeleted"] for status in statuses] == [True, False, False]


def test_deletion_status_requires_token(client, user):
    assert client.get(f"/account/deletions/{user.id}").status_code == 401


def test_deletion_removes_only_own_files(client, user, create_user, settings):
    upload_file(client, user)
    other_file_id = upload_file(client, create_user())

    delete_account(client, user)

    assert list_file_names(settings) == [other_file_id]


def test_deletion_revokes_tokens_of_every_device(client, user):
    other_device = SignedInUser(post_sign_in(client, user.email))

    delete_account(client, user)

    assert get_sync(client, other_device).status_code == 401
    assert post_refresh(client, other_device.refresh_token).status_code == 401


def test_refresh_returns_account_deleted_after_deletion(client, user):
    delete_account(client, user)

    assert post_refresh(client, user.refresh_token).json()["code"] == "account_deleted"


def test_refresh_returns_account_deleted_for_token_whose_successor_was_lost(client, user):
    post_refresh(client, user.refresh_token)

    delete_account(client, user)

    assert post_refresh(client, user.refresh_token).json()["code"] == "account_deleted"


def test_refresh_returns_account_deleted_for_session_started_during_deletion(
    client, user, context, execute_sql
):
    with ThreadPoolExecutor(1) as executor, context.database.begin() as db:
        user_row = lock_user(db, UUID(user.id))
        session = start_session(db, user_row, context.settings.token_secret, code_sender=None)
        deletion = executor.submit(delete_account, client, user)
        while not execute_sql(BLOCKED_CONNECTIONS_SQL):
            assert not deletion.done()

    assert post_refresh(client, session.refresh_token).json()["code"] == "account_deleted"


def test_refresh_returns_invalid_token_for_user_missing_after_restore(client, user, execute_sql):
    execute_sql("DELETE FROM users")

    assert post_refresh(client, user.refresh_token).json()["code"] == "invalid_token"


def test_cleanup_removes_expired_tokens_of_deleted_account(
    client, user, context, clock, execute_sql
):
    delete_account(client, user)
    clock.shift(SESSION_IDLE_LIFETIME)

    run_cleanup(context)

    assert execute_sql("SELECT count(*) FROM revoked_tokens") == [0]


def test_address_can_sign_up_again_after_deletion(client, user, create_user):
    delete_account(client, user)

    assert create_user(user.email).id != user.id
