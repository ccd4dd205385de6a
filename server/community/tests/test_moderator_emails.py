from smtplib import SMTPRecipientsRefused
from unittest.mock import Mock

from community.tasks import notify_moderators
from community.tests.helpers import add_reports, send_post
from tests.factories import MemberFactory


def test_moderator_gets_one_email_per_new_case(moderator, post, mailoutbox):
    add_reports(post)

    notify_moderators()
    notify_moderators()

    assert [message.to for message in mailoutbox] == [[moderator.email]]


def test_email_contains_no_content_or_author(member, moderator, post, mailoutbox):
    add_reports(post)

    notify_moderators()

    assert post["text"] not in mailoutbox[0].body
    assert member.profile.display_name not in mailoutbox[0].body


def test_moderator_gets_no_email_about_own_content(moderator_client, mailoutbox):
    add_reports(send_post(moderator_client).json())

    notify_moderators()

    assert mailoutbox == []


def test_rejected_address_does_not_affect_other_moderators(post, monkeypatch):
    moderators = MemberFactory.create_batch(3, is_moderator=True)
    send_mail = Mock(side_effect=[None, SMTPRecipientsRefused({}), None])
    monkeypatch.setattr("community.tasks.send_mail", send_mail)
    add_reports(post)

    notify_moderators()
    notify_moderators()

    recipients = [call.kwargs["recipient_list"] for call in send_mail.call_args_list]
    assert sorted(recipients) == sorted([moderator.email] for moderator in moderators)


def test_email_is_retried_after_smtp_outage(moderator, post, monkeypatch, mailoutbox):
    add_reports(post)
    with monkeypatch.context() as patch:
        patch.setattr("community.tasks.send_mail", Mock(side_effect=ConnectionError))
        notify_moderators()

    notify_moderators()

    assert [message.to for message in mailoutbox] == [[moderator.email]]
