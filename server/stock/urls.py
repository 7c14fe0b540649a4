from django.urls import path

from stock.views import items, movements, photos, reorder

urlpatterns = [
    path("items", items.ItemListView.as_view()),
    path("items/<uuid:item_id>", items.ItemDetailView.as_view()),
    path("items/<uuid:item_id>/movements", movements.MovementListView.as_view()),
    path("items/<uuid:item_id>/photo", photos.ItemPhotoView.as_view()),
    path("movements/<uuid:movement_id>/reversal", movements.MovementReversalView.as_view()),
    path("products", items.ProductListView.as_view()),
    path("photos/<uuid:photo_id>.jpg", photos.PhotoView.as_view()),
    path("thumbnails/<uuid:photo_id>.jpg", photos.ThumbnailView.as_view()),
    path("reorder-list", reorder.ReorderListView.as_view()),
]
