import pytest

from tests.sync.builders import build_refresh

LAYOUT = {
    "hasPcWord": False,
    "isAscii": False,
    "prefix": "BEEF",
    "padSide": "left",
    "padding": "0",
    "length": 24,
    "maxDigitCount": 23,
}


def build_version(stock_list, **import_options):
    return build_refresh(stock_list, importOptions=stock_list["importOptions"] | import_options)


def get_import_options(phone):
    return phone.get_json("/lists")[0]["importOptions"]


@pytest.fixture
def stock_list(phone):
    """Return a list as it was before the correction that the server holds."""
    stock_list = phone.upload_list()
    phone.upload_list(build_version(stock_list, tagLayout=LAYOUT), stock_list)
    return stock_list


@pytest.mark.usefixtures("stock_list")
def test_correction_stores_layout(phone):
    assert get_import_options(phone)["tagLayout"] == LAYOUT


def test_refresh_without_layout_inherits_it_as_pending(phone, stock_list):
    phone.upload_list(build_version(stock_list), stock_list)

    assert get_import_options(phone)["pendingTagLayout"] == LAYOUT


def test_refresh_with_other_encoding_inherits_no_layout(phone, stock_list):
    phone.upload_list(build_version(stock_list, tagEncoding="text"), stock_list)

    assert get_import_options(phone)["pendingTagLayout"] is None
