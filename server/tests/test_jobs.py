from datetime import timedelta

import pytest

from callwrap.database import acquire_advisory_lock
from callwrap.jobs import CLEANUP_LOCK_NAME, create_scheduler, run_cleanup

pytestmark = pytest.mark.usefixtures("unverified_user")


def test_scheduler_runs_cleanup_and_retries(context):
    job_functions = {job.func for job in create_scheduler(context).get_jobs()}

    assert job_functions == {
        run_cleanup,
        context.mailer.retry_failed_mails,
        context.apple_tokens.revoke_queued_tokens,
    }


@pytest.mark.parametrize("table_name", ["email_codes", "sessions", "rate_limit_counters"])
@pytest.mark.parametrize(("elapsed_days", "has_rows"), [(0, True), (180, False)])
def test_cleanup_deletes_only_expired_rows(
    context, clock, execute_sql, table_name, elapsed_days, has_rows
):
    clock.shift(timedelta(days=elapsed_days))

    run_cleanup(context)

    assert execute_sql(f"SELECT count(*) > 0 FROM {table_name}") == [has_rows]


def test_cleanup_is_skipped_while_other_worker_holds_lock(context, clock, execute_sql):
    clock.shift(timedelta(days=180))

    with context.database.begin() as db:
        acquire_advisory_lock(db, CLEANUP_LOCK_NAME)
        run_cleanup(context)

    assert execute_sql("SELECT count(*) FROM sessions") == [1]
