import click
from sqlalchemy import or_, select

from veranda.accounts.deletion import request_deletion
from veranda.accounts.passwords import set_password
from veranda.accounts.suspension import restore_user, suspend_user
from veranda.admin.cli import admin_cli
from veranda.auth.passwords import hash_password
from veranda.auth.schemas import NewPassword, SignUpRequest
from veranda.auth.service import create_user
from veranda.core.database import db
from veranda.core.errors import NotFoundError
from veranda.core.schemas import RequestSchema
from veranda.users.models import User
from veranda.users.schemas import normalize_username


class PasswordOption(RequestSchema):
    password: NewPassword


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


@admin_cli.command("set-admin")
@click.argument("user")
@click.option("--revoke", is_flag=True, help="Make the user an ordinary member again.")
def set_admin_command(user: str, *, revoke: bool) -> None:
    """Make the existing USER (a username or email) an admin."""
    find_user(user).is_admin = not revoke
    click.echo(f"{user} is {'no longer' if revoke else 'now'} an admin.")


@admin_cli.command("reset-password")
@click.argument("user")
@click.password_option()
def reset_password_command(user: str, password: str) -> None:
    """Set the password of USER (a username or email) and sign them out everywhere."""
    set_password(find_user(user), PasswordOption(password=password).password)
    click.echo(f"Reset the password of {user}.")


@admin_cli.command("verify-email")
@click.argument("user")
def verify_email_command(user: str) -> None:
    """Mark the email of USER (a username or email) as theirs, so hosted login may link it."""
    find_user(user).is_email_verified = True
    click.echo(f"Marked the email of {user} as verified.")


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


@admin_cli.command("delete-user")
@click.argument("user")
@click.confirmation_option(prompt="Delete this account and its data for good?")
def delete_user_command(user: str) -> None:
    """Delete USER (a username or email). Their communities pass to the highest member."""
    request_deletion(find_user(user).id, new_owner_ids={})
    click.echo(f"Deleted {user}. The worker is erasing their data.")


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
