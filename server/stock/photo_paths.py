"""A photo's path is both its file name in storage and, after a leading slash, its URL."""

from uuid import UUID


def get_photo_path(photo_id: UUID | str) -> str:
    return f"photos/{photo_id}.jpg"


def get_thumbnail_path(photo_id: UUID | str) -> str:
    return f"thumbnails/{photo_id}.jpg"


def get_photo_urls(photo_id: UUID | str | None) -> dict[str, str | None]:
    if photo_id is None:
        return {"photoUrl": None, "thumbnailUrl": None}
    return {
        "photoUrl": f"/{get_photo_path(photo_id)}",
        "thumbnailUrl": f"/{get_thumbnail_path(photo_id)}",
    }
