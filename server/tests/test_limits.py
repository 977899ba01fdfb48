import json

import pytest
from pydantic.alias_generators import to_snake

from dev.settings import SERVER_DIRECTORY
from tallywave import limits

APP_LIMITS = json.loads((SERVER_DIRECTORY.parent / "src/domain/limits.json").read_bytes())
# The server never receives the imported file.
APP_ONLY_NAMES = {"maxImportBytes"}


@pytest.mark.parametrize("name", sorted(APP_LIMITS.keys() - APP_ONLY_NAMES))
def test_limit_equals_that_of_the_app(name):
    assert getattr(limits, to_snake(name).upper()) == APP_LIMITS[name]
