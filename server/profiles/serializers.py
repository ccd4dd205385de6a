from core.serializers import CamelCaseModelSerializer, CamelCaseSerializer
from profiles.models import Pet, Profile
from profiles.records import PetSerializer, ProfileSerializer


class NewPetSerializer(CamelCaseModelSerializer):
    class Meta:
        model = Pet
        fields = ["name", "species"]


class OnboardingRequestSerializer(CamelCaseModelSerializer):
    pet = NewPetSerializer()

    class Meta:
        model = Profile
        fields = ["display_name", "timezone", "reminder_time", "pet"]


class OnboardingResponseSerializer(CamelCaseSerializer):
    profile = ProfileSerializer()
    pet = PetSerializer()
