import pytest

from tests.factories import UserFactory, create_client
from tests.records import post_sync

REQUEST_BODY = {
    "displayName": "Ada",
    "timezone": "Europe/London",
    "reminderTime": None,
    "pet": {"name": "Biscuit", "species": "cat"},
}


@pytest.fixture
def new_client(db):
    return create_client(UserFactory())


def test_onboarding_returns_the_records_that_sync_pulls(new_client):
    body = new_client.post("/profile", REQUEST_BODY).json()

    expected_records = {"profile": [body["profile"]], "pet": [body["pet"]]}
    assert post_sync(new_client).json()["records"] == expected_records


def test_repeated_onboarding_returns_the_existing_records(new_client):
    first_response = new_client.post("/profile", REQUEST_BODY)

    response = new_client.post("/profile", REQUEST_BODY | {"displayName": "Grace"})

    assert (response.status_code, response.json()) == (201, first_response.json())


@pytest.mark.parametrize("timezone", ["UTC", "Asia/Calcutta", "Europe/Kyiv", "Etc/GMT+5"])
def test_onboarding_accepts_the_time_zone_aliases_that_devices_report(new_client, timezone):
    assert new_client.post("/profile", REQUEST_BODY | {"timezone": timezone}).status_code == 201


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"displayName": " A "}, "displayName"),
        ({"displayName": "A" * 31}, "displayName"),
        ({"timezone": "Mars/Olympus"}, "timezone"),
        ({"reminderTime": "24:00"}, "reminderTime"),
        ({"pet": {"name": " ", "species": "cat"}}, "pet.name"),
        ({"pet": {"name": "Rex", "species": "dragon"}}, "pet.species"),
    ],
)
def test_onboarding_names_the_invalid_field(new_client, fields, expected_field):
    response = new_client.post("/profile", REQUEST_BODY | fields)

    assert (response.status_code, list(response.json()["fields"])) == (400, [expected_field])
