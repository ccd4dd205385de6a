from typing import Any

from rest_framework import serializers

from core.fields import TextField
from journal.models import AcquiringPause, JournalEntry, SortingSession
from sync.record_serializers import RecordSerializer
from sync.registry import register_record_type

MAX_TEXT_LENGTH = 20_000
MAX_ITEM_NAME_LENGTH = 80
MAX_ANSWER_COUNT = 50
MAX_ANSWER_KEY_LENGTH = 300


class AnswersField(serializers.DictField):
    """Answers by prompt. DictField validates only values, so this also validates the keys."""

    child = TextField(max_length=MAX_TEXT_LENGTH, allow_blank=True)
    key_field = TextField(max_length=MAX_ANSWER_KEY_LENGTH)

    def to_internal_value(self, data: Any) -> dict[str, str]:
        if isinstance(data, dict):
            if len(data) > MAX_ANSWER_COUNT:
                raise serializers.ValidationError(f"Expected at most {MAX_ANSWER_COUNT} answers.")
            for key in data:
                self.key_field.run_validators(key)
        return super().to_internal_value(data)


class JournalEntrySerializer(RecordSerializer):
    answers = AnswersField()
    text = TextField(max_length=MAX_TEXT_LENGTH, allow_blank=True)

    class Meta(RecordSerializer.Meta):
        model = JournalEntry


class SortingSessionSerializer(RecordSerializer):
    class Meta(RecordSerializer.Meta):
        model = SortingSession


class AcquiringPauseSerializer(RecordSerializer):
    item_name = TextField(max_length=MAX_ITEM_NAME_LENGTH)
    answers = AnswersField()

    class Meta(RecordSerializer.Meta):
        model = AcquiringPause


register_record_type("journalEntry", JournalEntrySerializer)
register_record_type("sortingSession", SortingSessionSerializer)
register_record_type("acquiringPause", AcquiringPauseSerializer)
