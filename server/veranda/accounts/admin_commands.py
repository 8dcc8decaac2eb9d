import click
from sqlalchemy import or_, select

from veranda.accounts.suspension import restore_user, suspend_user
from veranda.admin.cli import admin_cli
from veranda.auth.passwords import hash_password
from veranda.auth.schemas import SignUpRequest
from veranda.auth.service import create_user
from veranda.core.database import db
from veranda.core.errors import NotFoundError
from veranda.users.models import User
from veranda.users.schemas import normalize_username


@admin_cli.command("create-admin")
@click.option("--username", prompt=True)
@click.option("--display-name", prompt=True)
@click.option("--email", prompt=True)
@click.password_option()
def create_admin_command(username: str, display_name: str, email: str, password: str) -> None:
    """Create an account that administers this server."""
    body = SignUpRequest(
        username=username, display_name=display_name, email=email, password=password
    )
    user = create_user(body.username, body.display_name, body.email, hash_password(body.password))
    user.is_admin = True
    user.is_email_verified = True
    click.echo(f"Created the admin {user.username}.")


@admin_cli.command("suspend-user")
@click.argument("user")
def suspend_user_command(user: str) -> None:
    """Sign USER (a username or email) out everywhere and refuse their sign-in."""
    suspend_user(find_user(user).id)
    click.echo(f"Suspended {user}.")


@admin_cli.command("restore-user")
@click.argument("user")
def restore_user_command(user: str) -> None:
    """Let the suspended USER (a username or email) sign in again."""
    restore_user(find_user(user).id)
    click.echo(f"Restored {user}.")


def find_user(username_or_email: str) -> User:
    name = normalize_username(username_or_email)
    user = db.session.scalar(
        select(User).where(
            or_(User.username == name, User.email == name), User.deleted_at.is_(None)
        )
    )
    if user is None:
        raise NotFoundError(f"no user has the username or email {username_or_email}")
    return user
