import json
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


def measure_peak_bytes(body):
    tracemalloc.start()
    with suppress(RequestValidationError):
        parse_push(body, USER_ID)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()
    return peak_bytes


@pytest.fixture(scope="module")
def valid_body():
    """About 4.8 MB."""
    contact = build_record("contacts", productionIds=[PARENT_ID] * 240)
    return encode_json({"records": {"contacts": [contact] * 500}})


@pytest.fixture(scope="module")
def valid_peak_bytes(valid_body):
    return measure_peak_bytes(valid_body)


def test_push_of_4_8_megabytes_is_accepted(valid_body):
    assert len(parse_push(valid_body, USER_ID).records.contacts) == 500


def test_push_of_shoots_with_full_lists_is_accepted():
    shoot = build_record("shoots")
    shoot |= {"mealBreaks": shoot["mealBreaks"] * 8, "adjustments": shoot["adjustments"] * 30}

    push = parse_push(encode_json({"records": {"shoots": [shoot] * 500}}), USER_ID)

    assert len(push.records.shoots) == 500


@pytest.mark.parametrize("build_push", INVALID_PUSHES.values(), ids=INVALID_PUSHES)
def test_invalid_body_takes_at_most_twice_the_memory(valid_body, valid_peak_bytes, build_push):
    invalid_body = encode_json(build_push()).ljust(len(valid_body))

    assert measure_peak_bytes(invalid_body) <= 2 * valid_peak_bytes


def test_validation_stops_at_first_invalid_record_and_item():
    contacts = [build_record("contacts", productionIds=["x"] * 100)] * 100

    with pytest.raises(RequestValidationError) as error:
        parse_push(encode_json({"records": {"contacts": contacts}}), USER_ID)

    [violation] = error.value.errors()
    assert violation["loc"] == ("body", "records", "contacts", 0, "productionIds", 0)
