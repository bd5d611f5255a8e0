from django.db import models

from tendero.accounts.models import Language
from tendero.core.models import Job


class ReportExport(Job):
    date_from = models.DateField()
    date_to = models.DateField()
    language = models.CharField(max_length=2, choices=Language.choices)
    has_customer_details = models.BooleanField()

    @property
    def file_path(self) -> str:
        """The workbook's path in the private storage."""
        return f"exports/{self.id}.xlsx"

    @property
    def file_name(self) -> str:
        return f"tendero-{self.date_from}-{self.date_to}.xlsx"
