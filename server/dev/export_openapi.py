"""Writes openapi.json, from which the app's API types are generated. Needs no database."""

import json
from pathlib import Path

from dev.database import DEFAULT_DATABASE_URL
from dev.settings import create_dev_settings
from kitayo.app import create_app

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def render_openapi() -> str:
    document = create_app(create_dev_settings(DEFAULT_DATABASE_URL)).openapi()
    return json.dumps(document, ensure_ascii=False, indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
