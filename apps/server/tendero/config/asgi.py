import os

import django
from channels.routing import ProtocolTypeRouter, URLRouter

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "tendero.config.settings")
django.setup(set_prefix=False)

# These modules import models, which requires django.setup().
from tendero.core.handlers import SyncMiddlewareHandler  # noqa: E402
from tendero.realtime.routing import websocket_urlpatterns  # noqa: E402

application = ProtocolTypeRouter({"http": SyncMiddlewareHandler(), "websocket": URLRouter(websocket_urlpatterns)})
