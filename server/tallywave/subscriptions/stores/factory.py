"""Builds the production store clients. Their hosts are fixed in the stores' own libraries."""

from functools import partial

from appstoreserverlibrary.api_client import AppStoreServerAPIClient
from google.oauth2.service_account import Credentials
from pydantic import FilePath

from tallywave.settings import EnvironmentSettings
from tallywave.subscriptions.enums import Store
from tallywave.subscriptions.stores.apple import AppStoreClient
from tallywave.subscriptions.stores.base import APPLICATION_ID, StoreClients
from tallywave.subscriptions.stores.google import GooglePlayClient


class StoreSettings(EnvironmentSettings):
    google_service_account_file: FilePath
    apple_app_id: int
    apple_issuer_id: str
    apple_key_id: str
    apple_private_key_file: FilePath
    apple_root_certificate_file: FilePath


def create_store_clients(settings: StoreSettings) -> StoreClients:
    credentials = Credentials.from_service_account_file(settings.google_service_account_file)
    return {
        Store.GOOGLE: GooglePlayClient(credentials),
        Store.APPLE: AppStoreClient(
            app_apple_id=settings.apple_app_id,
            root_certificate=settings.apple_root_certificate_file.read_bytes(),
            create_api_client=partial(
                AppStoreServerAPIClient,
                settings.apple_private_key_file.read_bytes(),
                settings.apple_key_id,
                settings.apple_issuer_id,
                APPLICATION_ID,
            ),
        ),
    }
