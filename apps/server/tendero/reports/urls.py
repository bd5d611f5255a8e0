from tendero.core.views import create_router
from tendero.reports.views import ReportExportViewSet, ReportViewSet

router = create_router()
router.register("reports/exports", ReportExportViewSet, basename="report-export")
router.register("reports", ReportViewSet, basename="report")

urlpatterns = router.urls
