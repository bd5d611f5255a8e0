"""Serves the files that nginx serves in production."""

from django.conf import settings
from django.contrib.staticfiles import views as staticfiles_views
from django.http import FileResponse, HttpRequest, HttpResponse, HttpResponseBase
from django.urls import path
from django.views import static

from tendero.config import urls as production_urls


def serve_media_file(request: HttpRequest, file_path: str) -> HttpResponseBase:
    return _buffer_response(static.serve(request, file_path, document_root=str(settings.MEDIA_ROOT)))


def serve_static_file(request: HttpRequest, file_path: str) -> HttpResponseBase:
    return _buffer_response(staticfiles_views.serve(request, file_path, insecure=True))


def _buffer_response(response: HttpResponseBase) -> HttpResponseBase:
    """Under ASGI, Django warns about each response that streams from a synchronous file."""
    if not isinstance(response, FileResponse):
        return response
    return HttpResponse(response.getvalue(), headers=dict(response.headers))


urlpatterns = [
    *production_urls.urlpatterns,
    path("media/<path:file_path>", serve_media_file),
    path("static/<path:file_path>", serve_static_file),
]

handler400 = production_urls.handler400
handler404 = production_urls.handler404
handler500 = production_urls.handler500
