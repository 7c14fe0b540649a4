from django.test import Client
from rest_framework.test import APIClient

from accounts.tests.factories import PASSWORD

NEW_PASSWORD = "teh tarik kurang manis"


def post_login(email, password=PASSWORD, **request_meta):
    return APIClient().post("/auth/login", {"email": email, "password": password}, **request_meta)


def post_password_form(url, password=NEW_PASSWORD, confirmation=None):
    client = Client(enforce_csrf_checks=True)
    return client.post(url, {"password": password, "confirmation": confirmation or password})


def get_error_codes(response, field_name):
    return [error["code"] for error in response.json()["details"][field_name]]
