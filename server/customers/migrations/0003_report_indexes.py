from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("customers", "0002_search_and_directory"),
        ("outlets", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.RemoveIndex(
            model_name="pointsentry",
            name="entry_outlet_date",
        ),
        migrations.AddIndex(
            model_name="customer",
            index=models.Index(
                condition=models.Q(("anonymized_at__isnull", False)),
                fields=["id"],
                name="customer_anonymized",
            ),
        ),
        migrations.AddIndex(
            model_name="pointsentry",
            index=models.Index(
                condition=models.Q(
                    models.Q(("type", "earn"), _negated=True), ("reversal_of", None)
                ),
                fields=["outlet", "local_date"],
                include=("id", "customer", "staff", "type", "points"),
                name="entry_non_earn_outlet_date",
            ),
        ),
        migrations.AddIndex(
            model_name="visit",
            index=models.Index(
                condition=models.Q(("voided_at__isnull", False)),
                fields=["outlet", "local_date"],
                name="visit_voided_outlet_date",
            ),
        ),
    ]
