import json
import time
import tracemalloc
from contextlib import suppress
from uuid import uuid4

import pytest
from fastapi.exceptions import RequestValidationError

from callwrap.sync.push_parsing import parse_push
from tests.support.records import PARENT_ID, build_record

USER_ID = uuid4()
INVALID_PUSHES = {
    "nested objects": lambda: {"records": {"shoots": [{"adjustments": [{}] * 1_500_000}]}},
    "nested arrays": lambda: {"records": {"shoots": [{"mealBreaks": [[]] * 3000}] * 500}},
    "items within limits": lambda: {
        "records": {"contacts": [{"productionIds": ["x"] * 390}] * 500}
    },
    "objects within limits": lambda: {
        "records": {"paychecks": [{"lineOverrides": [{}] * 80}] * 500}
    },
    "unknown collections": lambda: {"records": dict.fromkeys(range(190_000), 0)},
    "base versions": lambda: {
        "records": {},
        "baseUpdatedAt": {"goals": dict.fromkeys(range(190_000), "x")},
    },
}


def encode_json(value):
    return json.dumps(value, separators=(",", ":")).encode()


def measure_cost(body):
    """Return the CPU seconds and the peak bytes of parsing `body`."""
    tracemalloc.start()
    start_time = time.thread_time()
    with suppress(RequestValidationError):
        parse_push(body, USER_ID)
    cpu_seconds = time.thread_time() - start_time
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()
    return cpu_seconds, peak_bytes


@pytest.fixture(scope="module")
def valid_body():
    """About 4.8 MB."""
    contact = build_record("contacts", productionIds=[PARENT_ID] * 240)
    return encode_json({"records": {"contacts": [contact] * 500}})


@pytest.fixture(scope="module")
def valid_cost(valid_body):
    return measure_cost(valid_body)


def test_push_of_4_8_megabytes_is_accepted(valid_body):
    assert len(parse_push(valid_body, USER_ID).records.contacts) == 500


def test_push_of_shoots_with_full_lists_is_accepted():
    shoot = build_record("shoots")
    shoot |= {"mealBreaks": shoot["mealBreaks"] * 8, "adjustments": shoot["adjustments"] * 30}

    push = parse_push(encode_json({"records": {"shoots": [shoot] * 500}}), USER_ID)

    assert len(push.records.shoots) == 500


@pytest.mark.parametrize("build_push", INVALID_PUSHES.values(), ids=INVALID_PUSHES)
def test_invalid_body_costs_at_most_twice_a_valid_one(valid_body, valid_cost, build_push):
    valid_cpu_seconds, valid_peak_bytes = valid_cost

    cpu_seconds, peak_bytes = measure_cost(encode_json(build_push()).ljust(len(valid_body)))

    assert cpu_seconds <= 2 * valid_cpu_seconds
    assert peak_bytes <= 2 * valid_peak_bytes
