from django.urls import path

from tendero.core.views import create_router
from tendero.spreadsheets.views import ProductExportViewSet, ProductImportViewSet

router = create_router()
router.register("product-imports", ProductImportViewSet, basename="product-import")

urlpatterns = [
    *router.urls,
    path("product-export", ProductExportViewSet.as_view({"get": "download_file"}), name="product-export"),
]
