"""Django settings. Every deployment-specific value comes from the environment."""

from datetime import timedelta
from pathlib import Path
from urllib.parse import urlsplit

import environ
import orjson

BASE_DIR = Path(__file__).resolve().parent.parent
env = environ.Env()

SECRET_KEY = env.str("SECRET_KEY")
DEBUG = env.bool("DEBUG", default=False)
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
CORS_ALLOWED_ORIGINS = env.list("CORS_ALLOWED_ORIGINS", default=[])
CORS_ALLOW_HEADERS = ["authorization", "content-type", "idempotency-key"]
CORS_EXPOSE_HEADERS = ["date", "content-disposition", "staff-access", "x-request-id"]

# An https PUBLIC_URL implies a TLS proxy. An http one is for development and local benchmarks.
IS_HTTPS = urlsplit(PUBLIC_URL).scheme == "https"
NUM_PROXIES = env.int("NUM_PROXIES", default=1 if IS_HTTPS else 0)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if NUM_PROXIES else None
SECURE_SSL_REDIRECT = IS_HTTPS
# A load balancer probes each server directly, without TLS.
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
# The URL of the set-password page contains a one-time code.
SECURE_REFERRER_POLICY = "no-referrer"
CSRF_COOKIE_SECURE = True

# Defines EMAIL_BACKEND, EMAIL_HOST, EMAIL_PORT, the credentials and the TLS mode.
globals().update(env.email("EMAIL_URL"))
DEFAULT_FROM_EMAIL = env.str(
    "EMAIL_FROM", default=f"StokSetia <no-reply@{urlsplit(PUBLIC_URL).hostname}>"
)
# Below the app's 15 s request timeout, so that the admin still receives the invitation link.
EMAIL_TIMEOUT = 5

DATABASES = {
    "default": {
        **env.db("DATABASE_URL"),
        "CONN_HEALTH_CHECKS": True,
    }
}
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=8),
    # During an outage each request holds a thread this long, and the others queue behind it.
    "timeout": 2,
    # The pool's reconnect delay doubles until this timeout. With the default of 300 s, requests
    # would fail for minutes after a long outage had ended.
    "reconnect_timeout": 5,
}
DATABASES["default"]["OPTIONS"].setdefault("connect_timeout", 5)

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "corsheaders",
    "rest_framework",
    "drf_spectacular",
    "knox",
    "pgtrigger",
    "core",
    "outlets",
    "accounts",
    "stock",
    "transfers",
    "customers",
    "reports",
    "imports",
]

MIDDLEWARE = [
    "core.request_logging.RequestLoggingMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "core.compression.FastGZipMiddleware",
    "corsheaders.middleware.CorsMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "accounts.middleware.StaffAccessMiddleware",
]

TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"redacting": {"()": "core.request_logging.RedactingFormatter"}},
    "filters": {
        "has_traceback": {
            "()": "django.utils.log.CallbackFilter",
            "callback": lambda record: record.exc_info,
        }
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {
        "core.request_logging": {"level": "INFO"},
        "django": {"handlers": [], "level": "INFO"},
        # Tracebacks aside, both repeat the request log with the raw URL.
        "django.request": {"filters": ["has_traceback"]},
        "django.server": {"handlers": [], "level": "CRITICAL"},
        "gunicorn.error": {"handlers": [], "propagate": True},
    },
}

ROOT_URLCONF = "config.urls"
WSGI_APPLICATION = "config.wsgi.application"
APPEND_SLASH = False
DATA_UPLOAD_MAX_MEMORY_SIZE = 1024 * 1024
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

USE_TZ = True
TIME_ZONE = "UTC"
USE_I18N = False

AUTH_USER_MODEL = "accounts.Staff"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator",
        "OPTIONS": {"user_attributes": ["email", "display_name"]},
    },
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]

REST_KNOX = {
    "AUTH_HEADER_PREFIX": "Bearer",
    "TOKEN_TTL": timedelta(days=30),
    "AUTO_REFRESH": True,
    "MIN_REFRESH_INTERVAL": 3600,
}

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.DepthCheckedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["drf_orjson_renderer.renderers.ORJSONRenderer"],
    # DRF keys the validation errors of a list field by integer index.
    "ORJSON_RENDERER_OPTIONS": [orjson.OPT_UTC_Z, orjson.OPT_NON_STR_KEYS],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "core.exception_handler.handle_exception",
    "COERCE_DECIMAL_TO_STRING": False,
    # orjson writes the same ISO 8601 text as DRF, several times faster.
    "DATETIME_FORMAT": None,
    "NUM_PROXIES": NUM_PROXIES,
    "URL_FORMAT_OVERRIDE": None,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "StokSetia API",
    "VERSION": "1.0.0",
    "OAS_VERSION": "3.1.0",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "GET_LIB_DOC_EXCLUDES": "config.schema.list_undocumented_classes",
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {
        "ErrorCode": "core.errors.ErrorCode",
        "Role": "accounts.models.Role",
        "ImportColumn": "imports.errors.Column",
        "ImportEncoding": "imports.files.decoding.TextEncoding",
        "ImportFileErrorCode": "imports.errors.FileErrorCode",
        "ImportRowErrorCode": "imports.errors.RowErrorCode",
        "ImportSkipCode": "imports.errors.SkipCode",
        "StaffStatus": "accounts.models.StaffStatus",
        "Category": "stock.models.Category",
        "MovementType": "stock.models.MovementType",
        "MovementReason": "stock.models.MovementReason",
        "TransferStatus": "transfers.models.TransferStatus",
        "PointsEntryType": "customers.models.PointsEntryType",
        "PointsChangeType": "customers.serializers.points.POINTS_CHANGE_TYPES",
        "ReportPeriod": "reports.periods.PeriodUnit",
    },
}
