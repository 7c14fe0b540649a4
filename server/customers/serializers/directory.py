from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.serializers import ApiSerializer

COLUMN_SCHEMAS: dict[str, dict[str, object]] = {
    "id": {"type": "string", "format": "uuid"},
    "phone": {"type": "string"},
    "name": {"type": ["string", "null"]},
    "birthDay": {"type": ["integer", "null"]},
    "birthMonth": {"type": ["integer", "null"]},
    "birthYear": {"type": ["integer", "null"]},
    "firstOutletId": {"type": "string", "format": "uuid"},
    "pointsBalance": {"type": "integer"},
    "marketingOptOut": {"type": "boolean"},
    "lastActiveEpochSeconds": {"type": "integer"},
}


@extend_schema_field(
    {
        "type": "array",
        "description": f"[{', '.join(COLUMN_SCHEMAS)}]",
        "prefixItems": [{"title": name, **schema} for name, schema in COLUMN_SCHEMAS.items()],
        "minItems": len(COLUMN_SCHEMAS),
        "maxItems": len(COLUMN_SCHEMAS),
    },
    component_name="CustomerDirectoryRow",
)
class DirectoryRowField(serializers.JSONField):
    """A tuple of `DIRECTORY_COLUMNS`, which the renderer encodes as it is."""


class CustomerDirectorySerializer(ApiSerializer):
    is_full = serializers.BooleanField(
        help_text="True: `rows` replaces the stored directory. False: upsert `rows`, then remove "
        "`deletedIds`. True also when `since` has expired or the changes exceed the row limit."
    )
    rows = serializers.ListField(child=DirectoryRowField())
    deleted_ids = serializers.ListField(child=serializers.UUIDField())
    cursor = serializers.CharField(help_text="The `since` of the next request.")


class CustomerDirectoryQuerySerializer(ApiSerializer):
    since = serializers.CharField(required=False)
