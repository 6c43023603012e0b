"""Prints the OpenAPI document: `python -m weighpoint.openapi`."""

import json

from weighpoint.main import build_api

if __name__ == "__main__":
    print(json.dumps(build_api().openapi(), indent=2))
