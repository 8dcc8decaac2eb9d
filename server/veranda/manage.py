"""The production entry point of the `flask` command.

It is separate from `wsgi` so that a running server does not hold Alembic in memory.
"""

from veranda.admin.cli import register_commands
from veranda.wsgi import app

register_commands(app)
