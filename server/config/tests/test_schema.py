import pytest
from drf_spectacular.generators import SchemaGenerator


@pytest.fixture(scope="module")
def schema():
    return SchemaGenerator().get_schema(public=True)


def test_security_scheme_is_http_bearer(schema):
    scheme = schema["components"]["securitySchemes"]["bearerAuth"]

    assert (scheme["type"], scheme["scheme"]) == ("http", "bearer")


def test_operation_does_not_inherit_the_base_view_docstring(schema):
    assert "description" not in schema["paths"]["/auth/login"]["post"]


def test_component_does_not_inherit_the_base_serializer_docstring(schema):
    assert "description" not in schema["components"]["schemas"]["StaffProfile"]
