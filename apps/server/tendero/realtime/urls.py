from django.urls import path

from tendero.realtime.views import UpgradeRequiredView

urlpatterns = [path("live", UpgradeRequiredView.as_view())]
