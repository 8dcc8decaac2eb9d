from gevent import monkey

# Patch the standard library before any module that uses sockets is imported.
monkey.patch_all()

from dev.commands import cli  # noqa: E402

cli()
