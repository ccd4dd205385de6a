from celery import shared_task

from core.log_formatters import ContentFreeFormatter
from tests.records import build_record, post_sync

MEMBER_TEXT = "a private thought"


@shared_task
def raise_error_with_member_text(**kwargs):
    raise RuntimeError(MEMBER_TEXT) from ValueError(MEMBER_TEXT)


def format_records(caplog):
    return "\n".join(map(ContentFreeFormatter().format, caplog.records))


def test_failed_request_is_logged_without_member_text(member_client, monkeypatch, caplog):
    monkeypatch.setattr("sync.views.sync_records", raise_error_with_member_text)
    member_client.raise_request_exception = False

    post_sync(
        member_client, records={"journalEntry": [build_record("journalEntry", text=MEMBER_TEXT)]}
    )

    assert "Caused by builtins.ValueError" in format_records(caplog)
    assert MEMBER_TEXT not in format_records(caplog)


def test_failed_task_is_logged_without_member_text(caplog):
    raise_error_with_member_text.delay()

    assert "builtins.RuntimeError" in format_records(caplog)
    assert MEMBER_TEXT not in format_records(caplog)
