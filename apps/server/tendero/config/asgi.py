import gc
import os
from importlib import import_module

import django
from channels.routing import ProtocolTypeRouter, URLRouter
from django.conf import settings

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "tendero.config.settings")
django.setup(set_prefix=False)

# These modules import models, which requires django.setup().
from tendero.core.handlers import ThreadPoolHandler  # noqa: E402
from tendero.realtime.routing import websocket_urlpatterns  # noqa: E402

application = ProtocolTypeRouter({"http": ThreadPoolHandler(), "websocket": URLRouter(websocket_urlpatterns)})

# Load the views before the first request. Freezing spares each full garbage collection a scan of the loaded modules.
import_module(settings.ROOT_URLCONF)
gc.freeze()
