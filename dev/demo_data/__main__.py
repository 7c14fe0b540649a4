"""Load the demo data into the database at DATABASE_URL, unless it already has staff or outlets."""

import django

django.setup()

from django.utils import timezone  # noqa: E402

from accounts.models import Staff  # noqa: E402
from demo_data.loader import load_demo_data  # noqa: E402
from outlets.models import Outlet  # noqa: E402

if not Staff.objects.exists() and not Outlet.objects.exists():
    load_demo_data(now=timezone.now())
