from drf_spectacular.plumbing import get_lib_doc_excludes

from core.serializers import ApiSerializer
from core.views import FileView, PublicView


def list_undocumented_classes() -> list[type]:
    """Return the base classes whose docstrings must not become OpenAPI descriptions."""
    library_classes = get_lib_doc_excludes()  # type: ignore[no-untyped-call]  # untyped upstream
    return [*library_classes, ApiSerializer, FileView, PublicView]
