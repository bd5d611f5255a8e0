from tendero.catalog.views.categories import CategoryViewSet
from tendero.catalog.views.products import ProductViewSet
from tendero.catalog.views.stock import StockAlertViewSet, StockMovementViewSet
from tendero.core.views import create_router

router = create_router()
router.register("products", ProductViewSet, basename="product")
router.register("categories", CategoryViewSet, basename="category")
router.register("stock-movements", StockMovementViewSet, basename="stock-movement")
router.register("stock-alerts", StockAlertViewSet, basename="stock-alert")

urlpatterns = router.urls
