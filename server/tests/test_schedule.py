import pytest
from django.conf import settings
from django.utils.module_loading import import_string


@pytest.mark.parametrize("task_path", settings.CELERY_BEAT_SCHEDULE)
def test_scheduled_task_exists(task_path):
    assert import_string(task_path).name == task_path
