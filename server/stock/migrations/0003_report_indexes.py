from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("outlets", "0001_initial"),
        ("stock", "0002_transfer_link_and_late_offset"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddIndex(
            model_name="stockmovement",
            index=models.Index(
                condition=models.Q(("is_late_offset", False), ("type", "correction")),
                fields=["outlet", "local_date"],
                include=("staff", "quantity_delta"),
                name="correction_outlet_date",
            ),
        ),
    ]
