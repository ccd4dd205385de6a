from django.core.checks import run_checks

from rooms.analysis.checks import BACKBONE_FILE_NAME, check_backbone_file


def test_check_passes_when_backbone_file_exists():
    assert check_backbone_file() == []


def test_system_check_names_missing_backbone_file(settings, tmp_path):
    settings.MODEL_DIRECTORY = tmp_path

    [error] = [message for message in run_checks() if message.id == "rooms.E001"]

    assert str(tmp_path / BACKBONE_FILE_NAME) in error.msg
