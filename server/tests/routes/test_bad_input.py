"""Replaces each value of each route's valid request with values that break careless code."""

from dataclasses import replace

import pytest

from tallywave.models import metadata
from tallywave.password_reset.service import RESETS_PER_NETWORK
from tests.routes.cases import ALL_CASES

BAD_NUMBERS = [-1, 2**31, 2**53 - 1, 10**30]
BAD_JSON_VALUES = [
    None,
    {},
    "",
    "a\x00b",
    "password\ud800",
    "A" * 20_000,
    float("nan"),
    *BAD_NUMBERS,
]
BAD_URL_VALUES = ["%00", "%ED%A0%80", "၁", *BAD_NUMBERS]


@pytest.fixture
def restore_rows(engine, owner):
    """Returns the database to its state after `owner` was created."""
    tables = metadata.sorted_tables
    with engine.connect() as connection:
        rows = [
            (table, row._asdict()) for table in tables for row in connection.execute(table.select())
        ]

    def restore_rows():
        with engine.begin() as connection:
            for table in reversed(tables):
                connection.execute(table.delete())
            for table, values in rows:
                connection.execute(table.insert(), values)

    return restore_rows


def generate_variants(value, bad_values):
    """Yield copies of `value` in which one leaf is replaced by one of `bad_values`."""
    if isinstance(value, dict):
        for key, child in value.items():
            for variant in generate_variants(child, bad_values):
                yield {**value, key: variant}
    elif isinstance(value, list):
        for index, child in enumerate(value):
            for variant in generate_variants(child, bad_values):
                yield [*value[:index], variant, *value[index + 1 :]]
    else:
        yield from bad_values


def generate_bad_cases(case):
    for body in generate_variants(case.body or {}, BAD_JSON_VALUES):
        yield replace(case, body=body)
    for path_values in generate_variants(case.path_values, BAD_URL_VALUES):
        yield replace(case, path_values=path_values)
    for query in generate_variants(case.query, BAD_URL_VALUES):
        yield replace(case, query=query)


@pytest.mark.parametrize(
    "case", [case for case in ALL_CASES if any(generate_bad_cases(case))], ids=str
)
def test_no_input_causes_a_server_error(client, clock, owner, restore_rows, case):
    for bad_case in generate_bad_cases(case):
        # Rate limits would keep later values from reaching the route.
        clock.advance_time(RESETS_PER_NETWORK.window)

        response = bad_case.send_request(client, owner.headers)

        assert response.status_code < 500, repr(bad_case)
        if response.is_success:
            # Writes are idempotent, so the next one reaches the tables only from a fresh state.
            restore_rows()


@pytest.mark.parametrize(
    "value", ["%00", "%ED%A0%80", "%FF", "A" * 20_000], ids=lambda value: value[:9]
)
@pytest.mark.parametrize("form", ["email={}&password=password", "email=a@shop.example&password={}"])
def test_deletion_form_refuses_bad_text(client, form, value):
    headers = {"Content-Type": "application/x-www-form-urlencoded"}

    assert client.post(
        "/delete-account", content=form.format(value), headers=headers
    ).is_client_error
