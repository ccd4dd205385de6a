import os
import tracemalloc
from pathlib import PurePosixPath

import pytest
from asgiref.sync import async_to_sync
from PIL import Image

from privacy.tests.archives import download_archive, read_body, read_json
from sync.registry import RECORD_TYPES
from tests.factories import UserFactory, create_client, create_test_media
from tests.records import build_record, push_every_record_type, push_record
from uploads.services import create_media


def add_room_with_photo(member, room_name, room_id="room-1"):
    client, media = create_client(member), create_test_media(member)
    push_record(client, "room", id=room_id, name=room_name)
    push_record(client, "roomPhoto", id=room_id, roomId=room_id, mediaId=str(media.id))
    return media


def list_photo_paths(archive):
    return [path for path in archive.namelist() if path.endswith(".jpg")]


def read_journal(client):
    return download_archive(client).read("journal.html").decode()


def test_export_holds_every_record_as_the_app_sent_it(member_client):
    push_every_record_type(member_client)

    archive = download_archive(member_client)

    exported_records = {name: read_json(archive, name) for name in RECORD_TYPES}
    assert exported_records == {name: [build_record(name)] for name in RECORD_TYPES}


def test_export_holds_nothing_of_another_member(member_client, other_member, other_client):
    push_record(other_client, "journalEntry", text="Somebody else")
    add_room_with_photo(other_member, "Somebody else")

    body = read_body(member_client.get("/account/export"))

    assert b"Somebody else" not in body
    assert b".jpg" not in body


def test_content_length_equals_the_streamed_size(member, member_client):
    add_room_with_photo(member, "Кухня")

    response = member_client.get("/account/export")

    assert int(response["Content-Length"]) == len(read_body(response))


def test_photo_index_locates_room_community_and_unattached_photos(member, member_client):
    all_media = [
        add_room_with_photo(member, "Hall"),
        create_test_media(member, "community"),
        create_test_media(member, "room"),
    ]

    archive = download_archive(member_client)

    contents = {
        photo["mediaId"]: archive.read(photo["path"]) for photo in read_json(archive, "photos")
    }
    assert contents == {str(media.id): media.file.read() for media in all_media}


@pytest.fixture
def two_room_archive(member, member_client):
    add_room_with_photo(member, "Hall/Stairs", "room-1")
    add_room_with_photo(member, "Кухня", "room-2")
    return download_archive(member_client)


def test_regression_case_15_zip_is_valid(two_room_archive):
    assert two_room_archive.testzip() is None


def test_regression_case_15_room_names_are_intact(two_room_archive):
    room_names = [room["name"] for room in read_json(two_room_archive, "room")]

    assert room_names == ["Hall/Stairs", "Кухня"]


def test_regression_case_15_each_room_has_one_photo_directory(two_room_archive):
    assert list_photo_paths(two_room_archive) == [
        "photos/rooms/Hall-Stairs/2026-03-01-before-1.jpg",
        "photos/rooms/Кухня/2026-03-01-before-2.jpg",
    ]


@pytest.mark.parametrize(
    ("room_name", "expected_directory"),
    [("..", "Room"), ("../../loft", "-..-loft"), ("C:\\Loft", "C--Loft"), ("con", "Room con")],
)
def test_room_name_becomes_one_safe_directory(member, member_client, room_name, expected_directory):
    add_room_with_photo(member, room_name)

    [path] = list_photo_paths(download_archive(member_client))

    assert PurePosixPath(path).parent.parts == ("photos", "rooms", expected_directory)


def test_journal_shows_the_date_exercise_answers_and_text(member_client):
    push_record(member_client, "journalEntry")

    journal = read_journal(member_client)

    expected_texts = [
        "Sunday 1 March 2026",
        "Kept just in case",
        "Mood:&nbsp;Good",
        "When have you really needed one?",
        "A calm afternoon.",
    ]
    assert [text for text in expected_texts if text not in journal] == []


def test_journal_labels_an_unknown_exercise_by_its_id(member_client):
    push_record(member_client, "journalEntry", exerciseId="a-newer-exercise")

    assert "A newer exercise" in read_journal(member_client)


def test_journal_escapes_member_text(member_client):
    markup = "<script>alert(1)</script>"
    push_record(member_client, "journalEntry", text=markup, answers={markup: markup})

    journal = read_journal(member_client)

    assert (journal.count("<script>"), journal.count("&lt;script&gt;")) == (0, 3)


def test_export_omits_a_photo_whose_file_is_missing(member, member_client, media_directory):
    media = add_room_with_photo(member, "Hall")
    (media_directory / media.file.name).unlink()

    assert list_photo_paths(download_archive(member_client)) == []


def test_suspended_member_without_a_profile_can_export(db):
    user = UserFactory(suspended=True)

    assert read_json(download_archive(create_client(user)), "account")["email"] == user.email


def test_peak_memory_is_below_a_quarter_of_the_archive_size(member, member_client):
    noise = Image.frombytes("RGB", (512, 512), os.urandom(512 * 512 * 3))
    download_archive(member_client)
    for _ in range(60):
        create_media(owner=member, purpose="room", image=noise)

    async def count_bytes(response):
        return sum([len(chunk) async for chunk in response.streaming_content])

    tracemalloc.start()
    archive_bytes = async_to_sync(count_bytes)(member_client.get("/account/export"))
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert peak_bytes < archive_bytes / 4
