from django.db import OperationalError, connection


def test_head_returns_204_without_a_token(anonymous_api):
    assert anonymous_api.head("/health").status_code == 204


def test_health_is_not_redirected_to_https(anonymous_api, settings):
    settings.SECURE_SSL_REDIRECT = True

    assert anonymous_api.get("/health").status_code == 204


def test_database_outage_returns_503(anonymous_api):
    def fail_query(*args):
        raise OperationalError

    with connection.execute_wrapper(fail_query):
        response = anonymous_api.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_health_takes_one_query(anonymous_api, django_assert_num_queries):
    with django_assert_num_queries(1):
        anonymous_api.get("/health")
