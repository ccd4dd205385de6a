"""Builders of test data that every app's tests share."""

import io

import factory
from PIL import Image
from rest_framework.test import APIClient

from accounts.models import User
from accounts.tokens import create_token
from core.timestamps import get_current_timestamp
from profiles.models import PET_ID, PROFILE_ID, Pet, Profile
from uploads.services import create_media


class UserFactory(factory.django.DjangoModelFactory):
    """An account that has not finished onboarding."""

    class Meta:
        model = User
        skip_postgeneration_save = True

    email = factory.Sequence(lambda index: f"member{index}@example.com")


class ProfileFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Profile

    record_id = PROFILE_ID
    display_name = factory.Sequence(lambda index: f"Member {index}")
    timezone = "Europe/London"
    created_at = factory.LazyFunction(get_current_timestamp)
    updated_at = factory.SelfAttribute("created_at")


class PetFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Pet

    record_id = PET_ID
    name = "Biscuit"
    species = "cat"
    updated_at = factory.LazyFunction(get_current_timestamp)


class MemberFactory(UserFactory):
    """An onboarded account: `MemberFactory(profile__display_name="Ada", is_moderator=True)`."""

    profile = factory.RelatedFactory(ProfileFactory, factory_related_name="user")
    pet = factory.RelatedFactory(PetFactory, factory_related_name="user")


def create_client(user):
    """Return an API client with a new bearer token for `user`."""
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {create_token(user)}")
    return client


def create_image(size=(64, 48)):
    return Image.linear_gradient("L").resize(size).convert("RGB")


def create_image_file(size=(64, 48), image_format="JPEG", **save_options):
    file = io.BytesIO()
    create_image(size).save(file, image_format, **save_options)
    file.seek(0)
    file.name = "photo.jpg"
    return file


def create_test_media(owner, purpose="room"):
    return create_media(owner=owner, purpose=purpose, image=create_image())
