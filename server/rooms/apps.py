from django.apps import AppConfig
from django.core import checks

from rooms.analysis.checks import check_backbone_file


class RoomsConfig(AppConfig):
    name = "rooms"

    def ready(self) -> None:
        checks.register(check_backbone_file)
