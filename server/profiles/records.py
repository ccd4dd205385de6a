from profiles.models import (
    GUIDELINES_ACCEPTANCE_ID,
    PET_ID,
    PREFERENCES_ID,
    PROFILE_ID,
    GuidelinesAcceptance,
    Pet,
    Preferences,
    Profile,
)
from sync.record_serializers import RecordSerializer, create_singleton_id_field
from sync.registry import register_record_type


class ProfileSerializer(RecordSerializer):
    id = create_singleton_id_field(PROFILE_ID)

    class Meta(RecordSerializer.Meta):
        model = Profile


class PetSerializer(RecordSerializer):
    id = create_singleton_id_field(PET_ID)

    class Meta(RecordSerializer.Meta):
        model = Pet


class PreferencesSerializer(RecordSerializer):
    id = create_singleton_id_field(PREFERENCES_ID)

    class Meta(RecordSerializer.Meta):
        model = Preferences


class GuidelinesAcceptanceSerializer(RecordSerializer):
    id = create_singleton_id_field(GUIDELINES_ACCEPTANCE_ID)

    class Meta(RecordSerializer.Meta):
        model = GuidelinesAcceptance


register_record_type("profile", ProfileSerializer, is_deletable=False)
register_record_type("pet", PetSerializer, is_deletable=False)
register_record_type("preferences", PreferencesSerializer)
register_record_type("guidelinesAcceptance", GuidelinesAcceptanceSerializer)
