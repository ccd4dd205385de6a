from django.core import checks

from core.checks import check_model_file

BACKBONE_FILE_NAME = "ssd_mobilenet_v2.tflite"


def check_backbone_file(**kwargs: object) -> list[checks.CheckMessage]:
    return check_model_file(BACKBONE_FILE_NAME, "rooms.E001")
