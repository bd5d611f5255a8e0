from tendero.core.views import create_router
from tendero.orders.views import OrderViewSet

router = create_router()
router.register("orders", OrderViewSet, basename="order")

urlpatterns = router.urls
