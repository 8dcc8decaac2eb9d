from importlib.metadata import version

import jwt
from apiflask import APIFlask
from flask import Response
from flask_jwt_extended import JWTManager
from werkzeug.middleware.proxy_fix import ProxyFix

from veranda.auth.guard import authenticate_request
from veranda.auth.passwords import bcrypt
from veranda.core.adapters import Adapters
from veranda.core.background import create_celery
from veranda.core.database import commit_transaction, db, parse_database_url
from veranda.core.domains import import_domain_modules
from veranda.core.error_handling import create_error_response, register_error_handlers
from veranda.core.fair_pool import FairQueuePool
from veranda.core.ids import IdConverter
from veranda.core.json_provider import JsonProvider
from veranda.core.settings import Settings
from veranda.core.urls import API_PREFIX
from veranda.notifications.devices import init_push_namespace
from veranda.operations.security_headers import add_security_headers
from veranda.realtime.setup import init_realtime

MAX_JSON_BODY_BYTES = 256 * 1024


def create_app(settings: Settings, adapters: Adapters) -> APIFlask:
    app = APIFlask(
        "veranda",
        title="Veranda",
        version=version("veranda"),
        static_folder=None,  # type: ignore[arg-type]  # APIFlask narrows Flask's `str | None`.
        json_errors=False,
        enable_openapi=False,
    )
    app.json = JsonProvider(app)
    app.config.update(
        SECRET_KEY=settings.secret_key.get_secret_value(),
        JWT_SECRET_KEY=jwt.Key.load(settings.secret_key.get_secret_value(), "HS256"),
        MAX_CONTENT_LENGTH=MAX_JSON_BODY_BYTES,
        SQLALCHEMY_DATABASE_URI=parse_database_url(settings.database_url),
        SQLALCHEMY_ENGINE_OPTIONS={
            "poolclass": FairQueuePool,
            "pool_size": settings.database_pool_size,
            "max_overflow": 0,
            # The last used connection already has the frequent statements prepared.
            "pool_use_lifo": True,
            # Keeps message text out of logged database errors.
            "hide_parameters": True,
            # JIT-compiling the privacy subqueries takes several times longer than running them.
            # The default random_page_cost suits spinning disks, and so prefers table scans.
            "connect_args": {"options": "-c jit=off -c random_page_cost=1.1"},
        },
        BCRYPT_LOG_ROUNDS=settings.bcrypt_log_rounds,
        # bcrypt accepts at most 72 bytes. Changing this option invalidates every stored hash.
        BCRYPT_HANDLE_LONG_PASSWORDS=True,
    )
    app.extensions["veranda.settings"] = settings
    app.extensions["veranda.adapters"] = adapters
    app.extensions["celery"] = create_celery(app, settings.redis_url)

    import_domain_modules("models")
    import_domain_modules("signal_handlers")
    db.init_app(app)
    JWTManager(app)
    bcrypt.init_app(app)

    register_routes(app)
    init_realtime(app, adapters.socket_manager)
    init_push_namespace(app)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]  # Flask's documented middleware hook.
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    return app


def register_routes(app: APIFlask) -> None:
    app.url_map.converters["id"] = IdConverter
    for module in import_domain_modules("routes"):
        app.register_blueprint(module.blueprint, url_prefix=API_PREFIX)
    for module in import_domain_modules("root_routes"):
        app.register_blueprint(module.blueprint)
    app.before_request(authenticate_request)
    # These run in reverse order, so the response to a failed commit also gets the headers.
    app.after_request(add_security_headers)
    app.after_request(commit_request)
    register_error_handlers(app)


def commit_request(response: Response) -> Response:
    try:
        commit_transaction()
    except Exception as exception:
        return create_error_response(exception)
    return response
