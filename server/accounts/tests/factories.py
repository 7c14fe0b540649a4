import factory
from rest_framework.test import APIClient

from accounts.models import Role, Staff
from accounts.services import create_token
from outlets.tests.factories import OutletFactory

PASSWORD = "correct horse battery"


class WorkerFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Staff

    email = factory.Sequence(lambda index: f"staff{index}@example.test")
    display_name = "Worker"
    role = Role.WORKER
    outlet = factory.SubFactory(OutletFactory)
    password = factory.django.Password(PASSWORD)


class AdminFactory(WorkerFactory):
    display_name = "Admin"
    role = Role.ADMIN
    outlet = None


def create_api_client(staff):
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {create_token(staff=staff)}")
    return client
