import json
from contextlib import suppress
from unittest.mock import ANY

import pytest
from django.core.management import CommandError, call_command

from rooms.analysis.tests.images import draw_piled_room, draw_room


@pytest.fixture(autouse=True)
def _create_input_files(tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)
    draw_room().save("clear.jpg")
    draw_piled_room(pile_height=0.85).save("piled.png")
    (tmp_path / "notes.txt").write_text("not an image")


def test_prints_one_json_line_per_path(capsys):
    call_command("analyse_photos", "clear.jpg", "piled.png")

    assert [json.loads(line) for line in capsys.readouterr().out.splitlines()] == [
        {"path": "clear.jpg", "severity": 1, "clutterCoverage": ANY},
        {"path": "piled.png", "severity": 5, "clutterCoverage": ANY},
    ]


@pytest.mark.parametrize("path", ["notes.txt", "missing.jpg"])
def test_error_names_unreadable_path(path):
    with pytest.raises(CommandError, match=path):
        call_command("analyse_photos", path)


def test_continues_after_unreadable_path(capsys):
    with suppress(CommandError):
        call_command("analyse_photos", "notes.txt", "clear.jpg")

    assert json.loads(capsys.readouterr().out)["path"] == "clear.jpg"
