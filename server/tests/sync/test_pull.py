from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.records import build_full_batch, build_record, build_records
from tests.support.requests import get_error
from tests.support.sync import get_sync, pull_page, push_edits, push_records

ROTATE_EPOCH_SQL = "UPDATE sync_state SET epoch = gen_random_uuid()"


def count_records(page):
    return sum(len(records) for records in page["records"].values())


def test_pull_returns_only_records_after_cursor(client, user):
    push_records(client, user, shoots=[build_record("shoots")])
    cursor = pull_page(client, user)["cursor"]
    new_shoot = build_record("shoots")
    push_records(client, user, shoots=[new_shoot])

    assert pull_page(client, user, since=cursor)["records"]["shoots"] == [new_shoot]


def test_pull_omits_records_of_other_user(client, user, create_user):
    other_user = create_user()
    page_before_push = pull_page(client, user)

    push_edits(client, other_user, **build_full_batch(other_user)).raise_for_status()

    assert pull_page(client, user) == page_before_push


def test_pull_pages_1000_records_in_revision_order(client, user):
    goals = [build_record("goals")]
    contacts = build_records("contacts", 500)
    push_records(client, user, goals=goals)
    push_records(client, user, productions=build_records("productions", 500))
    push_records(client, user, contacts=contacts)

    first_page = pull_page(client, user)
    second_page = pull_page(client, user, since=first_page["cursor"])

    assert (count_records(first_page), first_page["hasMore"]) == (1000, True)
    assert (second_page["records"]["contacts"], second_page["hasMore"]) == (contacts[-2:], False)


def test_pull_ends_page_at_500_kilobytes(client, user):
    contacts = [build_record("contacts", notes="é" * 2000) for _ in range(200)]
    push_records(client, user, contacts=contacts)

    first_response = get_sync(client, user)
    second_page = pull_page(client, user, since=first_response.json()["cursor"])

    assert 450_000 < len(first_response.content) < 505_000
    assert (
        first_response.json()["records"]["contacts"] + second_page["records"]["contacts"]
        == contacts
    )


def test_pull_without_changes_runs_one_query(client, user, sql_statements):
    page = pull_page(client, user)
    sql_statements.clear()

    pull_page(client, user, since=page["cursor"], syncEpoch=page["syncEpoch"])

    assert len(sql_statements) == 1


def test_pull_returns_410_after_epoch_rotation(client, user, execute_sql):
    page = pull_page(client, user)

    execute_sql(ROTATE_EPOCH_SQL)

    response = get_sync(client, user, since=page["cursor"], syncEpoch=page["syncEpoch"])
    assert get_error(response) == (410, "sync_epoch_changed")


def test_pull_without_epoch_returns_rotated_epoch(client, user, execute_sql):
    [epoch] = execute_sql(f"{ROTATE_EPOCH_SQL} RETURNING epoch::text")

    assert pull_page(client, user)["syncEpoch"] == epoch


def test_pull_returns_410_for_cursor_beyond_revision(client, user):
    revision = pull_page(client, user)["revision"]

    assert get_error(get_sync(client, user, since=revision + 1)) == (410, "sync_epoch_changed")


def push_records_one_by_one(client, user, collection):
    records = build_records(collection, 15)
    for record in records:
        push_records(client, user, **{collection: [record]}).raise_for_status()
    return records


def pull_until_writers_finish(client, user, writers):
    records_by_id, cursor, has_more = {}, 0, True
    while has_more:
        is_writing = not all(writer.done() for writer in writers)
        page = pull_page(client, user, since=cursor)
        for records in page["records"].values():
            records_by_id |= {record["id"]: record for record in records}
        cursor, has_more = page["cursor"], is_writing or page["hasMore"]
    return records_by_id


@pytest.mark.parametrize(
    "page_bytes", [3000, 500_000], ids=["reader behind", "reader at latest revision"]
)
def test_paging_reader_skips_no_record_of_concurrent_writers(
    client, start_worker, user, monkeypatch, page_bytes
):
    monkeypatch.setattr("callwrap.sync.pull.MAX_PAGE_BYTES", page_bytes)

    with ThreadPoolExecutor(max_workers=8) as executor:
        writers = [
            executor.submit(push_records_one_by_one, worker, user, collection)
            for worker in (client, start_worker())
            for collection in ("productions", "shoots", "contacts", "followUps")
        ]
        records_by_id = pull_until_writers_finish(client, user, writers)

    written_records = [record for writer in writers for record in writer.result()]
    assert [records_by_id.get(record["id"]) for record in written_records] == written_records
