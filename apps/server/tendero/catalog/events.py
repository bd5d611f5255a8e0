from collections.abc import Iterable
from uuid import UUID

from tendero.catalog.models import Product
from tendero.catalog.serializers import ProductSerializer
from tendero.core.events import Audience, EventType, build_event_message, publish_messages


def publish_stock_changes(products: Iterable[Product]) -> None:
    serializers_by_audience = {
        Audience.PRODUCTS: ProductSerializer(),
        Audience.PRODUCTS_WITH_COSTS: ProductSerializer(context={"can_see_costs": True}),
    }
    publish_messages(
        [
            build_event_message(
                product.business_id, audience, EventType.STOCK_CHANGED, serializer.to_representation(product)
            )
            for product in products
            for audience, serializer in serializers_by_audience.items()
        ]
    )


def publish_catalog_change(business_id: UUID) -> None:
    """Tell open apps to refetch products and categories."""
    publish_messages(
        [
            build_event_message(business_id, audience, EventType.CATALOG_CHANGED)
            for audience in (Audience.PRODUCTS, Audience.PRODUCTS_WITH_COSTS)
        ]
    )
