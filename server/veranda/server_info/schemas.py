from typing import Literal

from veranda.core.schemas import Schema
from veranda.core.settings import AuthMode, RegistrationMode


class ServerInfo(Schema):
    software: Literal["veranda"]
    name: str
    version: str
    minimum_app_version: str
    auth_mode: AuthMode
    # Shown on the hosted login button. Empty in the password mode.
    hosted_login_name: str
    registration_mode: RegistrationMode
    is_mail_enabled: bool
