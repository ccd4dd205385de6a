"""The JSON and HTML documents of an export, generated in fragments to bound its memory use."""

import json
from collections.abc import Iterable, Iterator
from pathlib import Path

from django.template.loader import get_template, render_to_string
from django.utils.text import capfirst

from accounts.models import User
from community.export import export_community_data
from core.serializers import serialize_instance
from core.timestamps import format_timestamp
from journal.models import JournalEntry
from privacy.export.photos import ExportedPhoto
from sync.registry import RECORD_TYPES, ROW_BATCH_SIZE
from sync.serializers import AccountStatusSerializer

# `npm run generate:labels` writes this file from the app's bundled exercises.
EXERCISE_LABELS = json.loads(Path(__file__).with_name("exercise_labels.json").read_bytes())
MOOD_LABELS = {1: "Hard", 2: "Low", 3: "Okay", 4: "Good", 5: "Bright"}


def list_documents(user: User, photos: list[ExportedPhoto]) -> dict[str, Iterable[str]]:
    """Map each document's archive path to its text fragments."""
    photo_index = ({"mediaId": str(photo.media.id), "path": photo.archive_path} for photo in photos)
    return {
        "README.txt": [render_to_string("privacy/export/README.txt")],
        "journal.html": _render_journal(user),
        "data/account.json": [_encode_json(_describe_account(user))],
        "data/community.json": [_encode_json(export_community_data(user))],
        "data/photos.json": _encode_json_array(photo_index),
        **{
            f"data/{name}.json": _encode_json_array(record_type.read_records(user))
            for name, record_type in RECORD_TYPES.items()
        },
    }


def _describe_account(user: User) -> dict[str, object]:
    return {
        "id": str(user.id),
        "email": user.email,
        "createdAt": format_timestamp(user.created_at),
        **serialize_instance(AccountStatusSerializer, user),
        "progress": user.progress_snapshot,
        "devices": [
            {"signedInAt": format_timestamp(token.created_at)} for token in user.auth_tokens.all()
        ],
    }


def _encode_json(value: object) -> str:
    return json.dumps(value, ensure_ascii=False, indent=2)


def _encode_json_array(items: Iterable[object]) -> Iterator[str]:
    """Encode `items` with one item per line."""
    yield "["
    for index, item in enumerate(items):
        yield ("\n" if index == 0 else ",\n") + json.dumps(item, ensure_ascii=False)
    yield "\n]\n"


def _render_journal(user: User) -> Iterator[str]:
    entries = JournalEntry.objects.filter(user=user).order_by("-entry_date", "-created_at")
    yield render_to_string("privacy/export/journal_start.html", {"entry_count": entries.count()})
    entry_template = get_template("privacy/export/journal_entry.html")
    for entry in entries.iterator(ROW_BATCH_SIZE):
        yield entry_template.render(_build_entry_context(entry))
    yield "</main>\n</body>\n</html>\n"


def _build_entry_context(entry: JournalEntry) -> dict[str, object]:
    """Label `entry` as the app does. An id from a newer app version is converted to words."""
    labels = EXERCISE_LABELS.get(entry.exercise_id, {})
    questions = labels.get("questions", {})
    return {
        "entry": entry,
        "title": labels.get("title") or _format_label(entry.exercise_id or ""),
        "mood": MOOD_LABELS[entry.mood],
        "answers": [
            (questions.get(answer_key) or _format_label(answer_key), answer)
            for answer_key, answer in entry.answers.items()
            if answer
        ],
    }


def _format_label(identifier: str) -> str:
    """Convert `evidence_for` or `kept-just-in-case` to words."""
    return capfirst(identifier.replace("_", " ").replace("-", " "))
