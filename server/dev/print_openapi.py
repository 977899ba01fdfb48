"""Prints the OpenAPI document of the production routes. Needs no database."""

import json

from dev.app import create_app_with_stand_ins
from dev.settings import DevSettings
from dev.stand_ins import StandIns

if __name__ == "__main__":
    app = create_app_with_stand_ins(DevSettings(), StandIns())
    print(json.dumps(app.openapi(), indent=2))
