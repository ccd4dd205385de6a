from django.apps.registry import Apps
from django.db import migrations, models
from django.db.models.functions import Cast

import journal.encryption


def encrypt_item_names(apps: Apps, schema_editor: object) -> None:
    pauses = apps.get_model("journal", "AcquiringPause").objects
    for primary_key, item_name in pauses.values_list("pk", Cast("item_name", models.TextField())):
        pauses.filter(pk=primary_key).update(item_name=item_name)


class Migration(migrations.Migration):
    dependencies = [("journal", "0001_initial")]

    operations = [
        migrations.AlterField(
            model_name="acquiringpause",
            name="item_name",
            field=journal.encryption.EncryptedJSONField(),
        ),
        migrations.RunPython(encrypt_item_names, elidable=True),
    ]
