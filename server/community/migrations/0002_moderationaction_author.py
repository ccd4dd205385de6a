from django.db import migrations, models

COPY_AUTHORS_SQL = """
    UPDATE community_moderationaction SET author_id = moderation_case.author_id
    FROM community_moderationcase AS moderation_case WHERE moderation_case.id = case_id
"""


class Migration(migrations.Migration):
    dependencies = [("community", "0001_initial")]

    operations = [
        migrations.AlterField(
            model_name="moderationaction",
            name="case",
            field=models.ForeignKey(
                null=True,
                on_delete=models.SET_NULL,
                related_name="actions",
                to="community.moderationcase",
            ),
        ),
        migrations.AddField(
            model_name="moderationaction",
            name="author",
            field=models.ForeignKey(
                null=True, on_delete=models.CASCADE, related_name="+", to="accounts.user"
            ),
        ),
        migrations.RunSQL(COPY_AUTHORS_SQL, migrations.RunSQL.noop),
        migrations.AlterField(
            model_name="moderationaction",
            name="author",
            field=models.ForeignKey(on_delete=models.CASCADE, related_name="+", to="accounts.user"),
        ),
    ]
