import pytest

from dev.database import DatabaseSetupError, create_database_if_missing


def test_unreachable_postgresql_gives_one_line_with_the_remedy(tmp_path):
    with pytest.raises(DatabaseSetupError, match=r"\ACannot connect .* Start it .*\Z"):
        create_database_if_missing(f"postgresql:///tallywave_dev?host={tmp_path}")
