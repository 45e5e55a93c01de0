"""Prints the OpenAPI document: `python -m callwrap.openapi`."""

import json
from datetime import date

from callwrap.files.schemas import MAX_ACCOUNT_BYTES, MAX_FILE_BYTES
from callwrap.main import create_api
from callwrap.schemas import ApiModel
from callwrap.sync.records.base import MAX_DATE, MAX_FIELD_TIME_COUNT, MIN_DATE
from callwrap.sync.records.shoots import MAX_SHOOT_DATE
from callwrap.sync.schemas import MAX_PUSH_RECORDS, SCHEMA_VERSION, PushRequest


class ApiConstants(ApiModel):
    """The values that a client needs and that no request or response schema states."""

    schema_version: int = SCHEMA_VERSION
    max_push_records: int = MAX_PUSH_RECORDS
    max_field_time_count: int = MAX_FIELD_TIME_COUNT
    max_file_bytes: int = MAX_FILE_BYTES
    max_account_bytes: int = MAX_ACCOUNT_BYTES
    min_date: date = MIN_DATE
    max_date: date = MAX_DATE
    max_shoot_date: date = MAX_SHOOT_DATE


if __name__ == "__main__":
    document = create_api().openapi()
    # No route declares these. The models that they refer to are all in some response.
    for model in (PushRequest, ApiConstants):
        schema = model.model_json_schema(ref_template="#/components/schemas/{model}")
        schema.pop("$defs", None)
        document["components"]["schemas"][model.__name__] = schema
    print(json.dumps(document, indent=2))
