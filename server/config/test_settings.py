"""Settings for pytest and mypy: the development environment, with a fast password hasher."""

from pathlib import Path

import environ

environ.Env.read_env(Path(__file__).resolve().parents[2] / "dev" / "dev.env")

from config.settings import *  # noqa: E402, F403
from config.settings import DATABASES  # noqa: E402

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
# Concurrency tests hold one connection per thread.
DATABASES["default"]["OPTIONS"]["pool"]["max_size"] = 40
