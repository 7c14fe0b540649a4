import os
import runpy
import secrets
import subprocess
import sys

import pytest
from django.conf import settings

PRODUCTION_ENVIRONMENT = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "DATABASE_URL": os.environ["DATABASE_URL"],
    "ALLOWED_HOSTS": "api.example.test",
    "PUBLIC_URL": "https://api.example.test",
    "EMAIL_URL": "smtp+tls://user:p%40ss@mail.example.test:587",
}


@pytest.fixture
def load_settings(monkeypatch):
    def run_settings_module(**overrides):
        for name in ("DEBUG", "CORS_ALLOWED_ORIGINS", "NUM_PROXIES"):
            monkeypatch.delenv(name, raising=False)
        for name, value in {**PRODUCTION_ENVIRONMENT, **overrides}.items():
            monkeypatch.setenv(name, value)
        return runpy.run_path(settings.BASE_DIR / "config" / "settings.py")

    return run_settings_module


def test_deploy_check_reports_no_issues():
    result = subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"],
        cwd=settings.BASE_DIR,
        env=PRODUCTION_ENVIRONMENT,
        capture_output=True,
        text=True,
    )

    assert result.stdout + result.stderr == "System check identified no issues (0 silenced).\n"


def test_no_origin_is_allowed_by_default(load_settings):
    assert load_settings()["CORS_ALLOWED_ORIGINS"] == []


def test_https_public_url_trusts_one_proxy_and_redirects(load_settings):
    loaded = load_settings()

    assert (loaded["NUM_PROXIES"], loaded["SECURE_SSL_REDIRECT"]) == (1, True)


def test_http_public_url_trusts_no_proxy_and_does_not_redirect(load_settings):
    loaded = load_settings(PUBLIC_URL="http://127.0.0.1:8000")

    assert (loaded["SECURE_PROXY_SSL_HEADER"], loaded["SECURE_SSL_REDIRECT"]) == (None, False)


def test_email_url_configures_smtp(load_settings):
    loaded = load_settings()

    assert (loaded["EMAIL_HOST_PASSWORD"], loaded["EMAIL_USE_TLS"]) == ("p@ss", True)


def test_passwords_are_hashed_with_argon2(load_settings):
    assert load_settings()["PASSWORD_HASHERS"] == [
        "django.contrib.auth.hashers.Argon2PasswordHasher"
    ]
