"""Prints the OpenAPI document: `python -m callwrap.openapi`."""

import json

from callwrap.main import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
