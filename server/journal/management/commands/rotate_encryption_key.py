from typing import Any

from django.apps import apps
from django.core.management import BaseCommand
from django.db import models, transaction

from journal.encryption import EncryptedJSONField

BATCH_SIZE = 200


class Command(BaseCommand):
    help = "Encrypts every encrypted column again with the first key in FIELD_ENCRYPTION_KEYS."

    def handle(self, *args: Any, **options: Any) -> None:
        for model in apps.get_models():
            field_names = [
                field.name for field in model._meta.fields if isinstance(field, EncryptedJSONField)
            ]
            if field_names:
                row_count = reencrypt_rows(model, field_names)
                self.stdout.write(f"Encrypted {row_count} {model.__name__} rows.")


def reencrypt_rows(model: type[models.Model], field_names: list[str]) -> int:
    """Rewrite `field_names` in batches. Each batch is locked, so no concurrent edit is lost."""
    locked_rows = model._default_manager.select_for_update().order_by("pk")
    row_count = last_primary_key = 0
    while True:
        with transaction.atomic():
            batch = list(locked_rows.filter(pk__gt=last_primary_key)[:BATCH_SIZE])
            if not batch:
                return row_count
            row_count += model._default_manager.bulk_update(batch, field_names)
        last_primary_key = batch[-1].pk
