import pytest

from luxkontor.settings import ProductionSettings, load_settings

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://db.example.com/luxkontor",
    "PUBLIC_URL": "https://api.example.com/",
    "SECRET_KEY": "s" * 32,
    "SMTP_URL": "smtps://mail.example.com",
    "MAIL_FROM": "shop@example.com",
}


@pytest.fixture(autouse=True)
def set_environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_public_url_loses_its_trailing_slash():
    assert load_settings(ProductionSettings).public_url == "https://api.example.com"


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_production_refuses_missing_variable(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_settings(ProductionSettings)


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("PUBLIC_URL", "http://api.example.com", "must start with https://"),
        ("SECRET_KEY", "short", "SECRET_KEY: .* at least 32"),
        ("PAYMENT_GATEWAY_URL", "https://pay.example.com", "PAYMENT_WEBHOOK_SECRET is required"),
    ],
)
def test_production_refuses_unsafe_value(monkeypatch, name, value, expected_message):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=expected_message):
        load_settings(ProductionSettings)
