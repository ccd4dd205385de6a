"""Serializer bases: fields are snake_case in Python and camelCase in JSON."""

from functools import cache
from typing import Any

from django.db import models
from rest_framework import serializers

from core.fields import TextField, TimestampField

SerializerClass = type[serializers.Serializer[Any]]


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class CamelCaseSerializer(serializers.Serializer[Any]):
    """Renames declared fields only, so the keys of a member's own maps are never changed."""

    def get_fields(self) -> dict[str, Any]:
        renamed_fields = {}
        for name, field in super().get_fields().items():
            json_name = convert_to_camel_case(name)
            if json_name != name:
                field.source = field.source or name
                # DRF looks up a field's validation method by its JSON name.
                setattr(self, f"validate_{json_name}", getattr(self, f"validate_{name}", None))
            renamed_fields[json_name] = field
        return renamed_fields


class CamelCaseModelSerializer(CamelCaseSerializer, serializers.ModelSerializer[Any]):
    """Derives fields and their limits from a model, with the API's text and timestamp rules."""

    serializer_field_mapping = {
        **serializers.ModelSerializer.serializer_field_mapping,
        models.CharField: TextField,
        models.TextField: TextField,
        models.DateTimeField: TimestampField,
    }


class ApiErrorSerializer(CamelCaseSerializer):
    code = serializers.CharField()
    message = serializers.CharField()

    def get_fields(self) -> dict[str, Any]:
        # `fields` cannot be declared as an attribute, because Serializer defines it.
        messages = serializers.ListField(child=serializers.CharField())
        return {
            **super().get_fields(),
            "fields": serializers.DictField(child=messages, required=False),
        }


@cache
def get_shared_serializer(serializer_class: SerializerClass) -> serializers.Serializer[Any]:
    """Return one stateless instance, because building its fields costs more than using them."""
    return serializer_class()


def validate_data(serializer_class: SerializerClass, data: object) -> dict[str, Any]:
    """Return the validated, snake_case form of `data`, or raise ValidationError."""
    validated_data: dict[str, Any] = get_shared_serializer(serializer_class).run_validation(data)
    return validated_data


def serialize_instance(serializer_class: SerializerClass, instance: object) -> dict[str, Any]:
    """Return the JSON form of `instance`, which may be an object or a mapping."""
    return get_shared_serializer(serializer_class).to_representation(instance)
