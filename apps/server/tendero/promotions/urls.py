from tendero.core.views import create_router
from tendero.promotions.views import PromotionViewSet

router = create_router()
router.register("promotions", PromotionViewSet, basename="promotion")

urlpatterns = router.urls
