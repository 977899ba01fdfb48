import json
from pathlib import Path

from dev.stores.api import serialize_private_key
from dev.stores.apple import API_KEY, APP_APPLE_ID
from dev.stores.apple_signer import AppleSigner
from dev.stores.google import build_service_account_info


def write_store_environment(output_directory: Path) -> dict[str, str]:
    """Write generated key files, and return the variables with which production starts on them."""
    content_by_variable = {
        "GOOGLE_SERVICE_ACCOUNT_FILE": json.dumps(build_service_account_info()).encode(),
        "APPLE_PRIVATE_KEY_FILE": serialize_private_key(API_KEY),
        "APPLE_ROOT_CERTIFICATE_FILE": AppleSigner().root_certificate,
    }
    environment = {
        "APPLE_APP_ID": str(APP_APPLE_ID),
        "APPLE_ISSUER_ID": "fake-issuer",
        "APPLE_KEY_ID": "FAKEKEY",
    }
    for variable_name, content in content_by_variable.items():
        path = output_directory / variable_name.lower()
        path.write_bytes(content)
        environment[variable_name] = str(path)
    return environment
