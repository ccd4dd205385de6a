from django.apps import AppConfig
from django.utils.module_loading import autodiscover_modules


class SyncConfig(AppConfig):
    name = "sync"

    def ready(self) -> None:
        # Each app registers its record types in its `records` module.
        autodiscover_modules("records")
