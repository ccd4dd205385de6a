import pytest


@pytest.fixture(autouse=True)
def _use_fast_bcrypt(monkeypatch):
    monkeypatch.setattr("accounts.login_codes.BCRYPT_ROUNDS", 4)
