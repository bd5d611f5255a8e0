from django.urls import path

from tendero.core.views import create_router
from tendero.storefront import views

router = create_router()
router.register("categories", views.CategoryViewSet, basename="storefront-category")
router.register("products", views.ProductViewSet, basename="storefront-product")
router.register("orders", views.OrderViewSet, basename="storefront-order")

urlpatterns = [
    path("join", views.JoinView.as_view()),
    path("me", views.ProfileViewSet.as_view({"get": "retrieve", "patch": "partial_update"})),
    *router.urls,
]
