from django.urls import path

from accounts.views import auth, set_password, staff

urlpatterns = [
    path("auth/login", auth.LoginView.as_view()),
    path("auth/logout", auth.LogoutView.as_view()),
    path("auth/me", auth.ProfileView.as_view()),
    path("auth/password", auth.PasswordView.as_view()),
    path("auth/password-reset", auth.PasswordResetView.as_view()),
    path("staff", staff.StaffListView.as_view()),
    path("staff/<uuid:staff_id>", staff.StaffDetailView.as_view()),
    path("staff/<uuid:staff_id>/invitation", staff.InvitationView.as_view()),
    path("set-password", set_password.handle_set_password, name="set-password"),
    path("fonts/inter-latin.woff2", set_password.get_font),
]
