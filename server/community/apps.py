from django.apps import AppConfig
from django.core import checks

from community.faces.detection import MODEL_FILE_NAME
from core.checks import check_model_file


def check_face_model_file(**kwargs: object) -> list[checks.CheckMessage]:
    return check_model_file(MODEL_FILE_NAME, "community.E001")


class CommunityConfig(AppConfig):
    name = "community"

    def ready(self) -> None:
        checks.register(check_face_model_file)
