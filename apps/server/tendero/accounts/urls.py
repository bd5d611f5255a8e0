from django.urls import path

from tendero.accounts.views import auth, team
from tendero.core.views import create_router

router = create_router()
router.register("members", team.TeamViewSet, basename="member")

urlpatterns = [
    path("auth/login", auth.SignInView.as_view()),
    path("auth/logout", auth.SignOutView.as_view()),
    path("auth/me", auth.ProfileView.as_view()),
    path("auth/password", auth.PasswordChangeView.as_view()),
    path("auth/password-reset", auth.PasswordResetView.as_view()),
    path("business/invite-code", team.InviteCodeViewSet.as_view({"get": "retrieve", "post": "regenerate"})),
    *router.urls,
]
