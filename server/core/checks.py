from django.conf import settings
from django.core import checks


def check_model_file(file_name: str, check_id: str) -> list[checks.CheckMessage]:
    model_path = settings.MODEL_DIRECTORY / file_name
    if model_path.is_file():
        return []
    return [
        checks.Error(
            f"Model file {model_path} does not exist.",
            hint="Run `npm ci`, or set MODEL_DIRECTORY to a directory that contains the file.",
            id=check_id,
        )
    ]
