"""The provider's admin. Importing its modules registers their models."""

from django.contrib import admin
from django.contrib.auth import admin as auth_admin  # noqa: F401
from django.contrib.auth.models import Group

from tendero.accounts.admin import accounts, businesses, members  # noqa: F401
from tendero.accounts.admin.login import ThrottledLoginForm

admin.site.site_header = "Tendero"
admin.site.site_title = "Tendero"
admin.site.index_title = "Provider administration"
admin.site.site_url = None
admin.site.enable_nav_sidebar = False
admin.site.login_form = ThrottledLoginForm
# django.contrib.auth.admin registers Group, which Account does not use.
admin.site.unregister(Group)
