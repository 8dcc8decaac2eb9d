from typing import Literal

from veranda.core.schemas import Schema
from veranda.core.settings import RegistrationMode


class ServerInfo(Schema):
    software: Literal["veranda"]
    name: str
    version: str
    minimum_app_version: str
    auth_mode: Literal["password"]
    registration_mode: RegistrationMode
