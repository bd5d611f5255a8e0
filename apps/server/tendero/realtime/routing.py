from typing import Any

from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from tendero.realtime.consumer import LiveConsumer

# Django's type stubs accept only HTTP views in URL patterns.
live_application: Any = LiveConsumer.as_asgi()
denial_application: Any = WebsocketDenier.as_asgi()

websocket_urlpatterns: list[Any] = [path("live", live_application), re_path("", denial_application)]
