from django.urls import include, path, re_path

from tendero.accounts.views import auth, password_pages, team
from tendero.core.views import create_router

router = create_router()
router.register("members", team.TeamViewSet, basename="member")

password_page_patterns = [
    path("done", password_pages.PasswordSavedView.as_view(), name="password-saved"),
    path("<uidb64>/<token>", password_pages.PasswordFormView.as_view(), name="password-form"),
]

urlpatterns = [
    path("auth/login", auth.SignInView.as_view()),
    path("auth/logout", auth.SignOutView.as_view()),
    path("auth/me", auth.ProfileView.as_view()),
    path("auth/password", auth.PasswordChangeView.as_view()),
    path("auth/password-reset", auth.PasswordResetView.as_view()),
    path("business/invite-code", team.InviteCodeViewSet.as_view({"get": "retrieve", "post": "regenerate"})),
    *router.urls,
    # These paths contain a secret token, so the reverse proxy must not log /password/.
    re_path(r"^password/(?P<language>en|es)/", include(password_page_patterns)),
]
