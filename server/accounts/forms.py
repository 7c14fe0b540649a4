from django import forms

from accounts.serializers import MAX_PASSWORD_LENGTH


class SetPasswordForm(forms.Form):
    password = forms.CharField(
        strip=False,
        max_length=MAX_PASSWORD_LENGTH,
        error_messages={"required": "Enter a password."},
    )
    confirmation = forms.CharField(strip=False, required=False)

    def clean_confirmation(self) -> str:
        confirmation: str = self.cleaned_data["confirmation"]
        if confirmation != self.data.get("password", ""):
            raise forms.ValidationError("The two passwords are different.")
        return confirmation
