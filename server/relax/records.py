from rest_framework import serializers

from core.serializers import CamelCaseSerializer
from relax.models import FocusPreset
from sync.record_serializers import RecordIdField, RecordSerializer
from sync.registry import register_record_type

MAX_SOUND_COUNT = 3


class PresetSoundSerializer(CamelCaseSerializer):
    sound_id = RecordIdField()
    volume = serializers.FloatField(min_value=0, max_value=1)


class FocusPresetSerializer(RecordSerializer):
    sounds = serializers.ListField(child=PresetSoundSerializer(), max_length=MAX_SOUND_COUNT)

    class Meta(RecordSerializer.Meta):
        model = FocusPreset


register_record_type("focusPreset", FocusPresetSerializer)
