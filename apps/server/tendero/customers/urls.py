from tendero.core.views import create_router
from tendero.customers.views import CustomerViewSet

router = create_router()
router.register("customers", CustomerViewSet, basename="customer")

urlpatterns = router.urls
