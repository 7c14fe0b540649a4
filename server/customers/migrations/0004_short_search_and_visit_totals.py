import django.contrib.postgres.indexes
import django.db.models.functions.text
from django.conf import settings
from django.db import migrations, models

import customers.models


class Migration(migrations.Migration):
    dependencies = [
        ("customers", "0003_report_indexes"),
        ("outlets", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        # Not PARALLEL SAFE: starting parallel workers takes longer than the search itself.
        migrations.RunSQL(
            """
            CREATE FUNCTION list_short_substrings(value text) RETURNS text[]
            LANGUAGE plpgsql IMMUTABLE STRICT COST 1000 AS $$
            DECLARE
                substrings text[] := string_to_array(value, NULL);
            BEGIN
                FOR start IN 1 .. length(value) - 1 LOOP
                    substrings := substrings || substr(value, start, 2);
                END LOOP;
                RETURN substrings;
            END $$
            """,
            "DROP FUNCTION list_short_substrings",
        ),
        migrations.RemoveIndex(
            model_name="visit",
            name="visit_customer_time",
        ),
        migrations.AddIndex(
            model_name="customer",
            index=django.contrib.postgres.indexes.GinIndex(
                customers.models.ShortSubstrings(django.db.models.functions.text.Upper("name")),
                gin_pending_list_limit=128,
                name="customer_name_short_substrings",
            ),
        ),
        migrations.AddIndex(
            model_name="visit",
            index=models.Index(
                fields=["customer", "occurred_at"],
                include=("local_date", "spend_sen", "is_cross_outlet", "voided_at"),
                name="visit_customer_time",
            ),
        ),
        # The planner has no statistics of an indexed expression until the table is analysed.
        migrations.RunSQL("ANALYZE customers_customer", migrations.RunSQL.noop),
    ]
