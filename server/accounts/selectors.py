from django.db.models import QuerySet
from django.db.models.functions import Lower

from accounts.models import Staff


def list_staff() -> QuerySet[Staff]:
    return Staff.objects.order_by(Lower("display_name"), "email")
