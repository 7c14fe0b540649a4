from heapq import nsmallest
from operator import attrgetter
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.serializers import ApiSerializer, ErrorSerializer, NameField
from customers.serializers.fields import BirthdaySerializer
from imports.errors import Column, FileErrorCode, RowErrorCode, SkipCode
from imports.files.decoding import TextEncoding
from imports.results import MAX_LISTED_ROW_COUNT
from stock.models import Category


@extend_schema_field(
    {"type": "object", "additionalProperties": {"$ref": "#/components/schemas/Category"}}
)
class CategoryMappingField(serializers.JSONField):
    """A JSON object in a multipart field. The validated keys are in lower case."""

    def to_internal_value(self, data: Any) -> Any:
        mapping_field = serializers.DictField(child=serializers.ChoiceField(Category.choices))
        mapping = mapping_field.run_validation(super().to_internal_value(data))
        return {" ".join(text.split()).lower(): Category(value) for text, value in mapping.items()}


class FirstRowsSerializer(serializers.ListSerializer[Any]):
    """The rows with the lowest row numbers, at most `MAX_LISTED_ROW_COUNT` of them."""

    def to_representation(self, data: Any) -> list[Any]:
        rows = nsmallest(MAX_LISTED_ROW_COUNT, data, key=attrgetter("row_number"))
        return super().to_representation(rows)


class LengthField(serializers.IntegerField):
    def to_representation(self, value: Any) -> int:
        return len(value)


class CustomerImportSerializer(ApiSerializer):
    file = serializers.FileField(allow_empty_file=True)
    encoding = serializers.ChoiceField(
        TextEncoding.choices,
        default=TextEncoding.UTF_8.value,
        help_text="Applies to a CSV file without a byte-order mark.",
    )
    outlet_id = serializers.UUIDField()
    dry_run = serializers.BooleanField(default=False)


class ItemImportSerializer(CustomerImportSerializer):
    category_mapping = CategoryMappingField(
        default=dict, help_text="Maps the `name` of each unmapped category to a category."
    )
    store = NameField(required=False, help_text="One of the result's `stores`.")


class ImportRowSerializer(ApiSerializer):
    row_number = serializers.IntegerField()

    class Meta:
        list_serializer_class = FirstRowsSerializer


class RefusedRowSerializer(ImportRowSerializer):
    column = serializers.ChoiceField(Column.choices, allow_null=True)
    code = serializers.ChoiceField(RowErrorCode.choices)
    value = serializers.CharField(help_text="The cell; the name or phone when `column` is null.")
    row_label = serializers.CharField(help_text="The row's item name or phone.")


class SkippedRowSerializer(ImportRowSerializer):
    code = serializers.ChoiceField(SkipCode.choices)
    value = serializers.CharField(help_text="The row's item name or phone.")


class ImportedItemSerializer(ImportRowSerializer):
    name = serializers.CharField()
    category = serializers.ChoiceField(Category.choices)
    unit = serializers.CharField()
    barcode = serializers.CharField(allow_null=True)
    pack_size = serializers.IntegerField(allow_null=True)
    quantity = serializers.IntegerField()
    low_threshold = serializers.IntegerField()
    archived = serializers.BooleanField()


class ImportedCustomerSerializer(ImportRowSerializer):
    phone = serializers.CharField()
    name = serializers.CharField(allow_null=True)
    birthday = BirthdaySerializer(allow_null=True)
    points = serializers.IntegerField()
    marketing_opt_out = serializers.BooleanField()
    first_outlet_id = serializers.UUIDField()


class UnmappedCategorySerializer(ApiSerializer):
    name = serializers.CharField(help_text="Empty for the rows that have no category.")
    row_count = serializers.IntegerField()


class ImportResultSerializer(ApiSerializer):
    created_count = LengthField(source="created")
    skipped_count = LengthField(source="skipped")
    error_count = LengthField(source="errors")
    skipped = SkippedRowSerializer(many=True)
    # DRF removes declared fields from the class, so `Serializer.errors` is not shadowed.
    errors = RefusedRowSerializer(many=True)  # type: ignore[assignment]
    ignored_headings = serializers.ListField(child=serializers.CharField())


class ItemImportResultSerializer(ImportResultSerializer):
    """The counts cover the whole file; each list has at most 200 entries."""

    created = ImportedItemSerializer(many=True)
    unmapped_categories = UnmappedCategorySerializer(many=True)
    stores = serializers.ListField(
        child=serializers.CharField(), help_text="The stores that have columns in the file."
    )
    store = serializers.CharField(
        allow_null=True,
        help_text="The store that was read. If null while `stores` has entries, no row was "
        "checked: repeat the request with `store`.",
    )


class CustomerImportResultSerializer(ImportResultSerializer):
    """The counts cover the whole file; each list has at most 200 entries."""

    created = ImportedCustomerSerializer(many=True)


class ImportErrorDetailsSerializer(ApiSerializer):
    reason = serializers.ChoiceField(FileErrorCode.choices, required=False)
    limit = serializers.IntegerField(required=False)
    row_number = serializers.IntegerField(required=False)
    heading = serializers.CharField(required=False)


class ImportErrorSerializer(ErrorSerializer):
    """`details.reason` is present when the file itself is refused."""

    # Narrows the free-form `details` of the base class for the schema.
    details = ImportErrorDetailsSerializer()  # type: ignore[assignment]
