from collections.abc import Iterable
from contextlib import ExitStack
from io import BytesIO
from threading import Lock
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from django.contrib.auth.hashers import make_password
from django.core import mail
from django.db import connection
from flask import Flask, Response, jsonify, request
from openpyxl import Workbook  # type: ignore[import-untyped]  # It ships no stubs.
from werkzeug.middleware.dispatcher import DispatcherMiddleware

from accounts.models import Staff
from config.wsgi import application as api_application
from e2e_server.rejecting_smtp import use_rejecting_smtp_server
from e2e_server.scratch_database import ScratchDatabase


def create_application() -> WSGIApplication:
    """Return the API, with the tests' own endpoints under /test-control."""
    dispatcher = DispatcherMiddleware(api_application, {"/test-control": _create_control()})
    lock = Lock()

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        # One request at a time, so that a reset never meets a request of the previous test.
        with lock:
            response = Response.from_app(dispatcher, environ, buffered=True)
        return response(environ, start_response)

    return handle_request


def _create_control() -> Flask:
    control = Flask(__name__)
    database = ScratchDatabase()
    test_overrides = ExitStack()

    @control.post("/reset")
    def reset_database() -> Response:
        if request.get_json()["demoData"]:
            database.reset_to_demo_data()
        else:
            database.reset_to_empty()
        mail.outbox = []
        test_overrides.close()
        return jsonify({})

    @control.post("/staff")
    def create_staff() -> Response:
        body = request.get_json()
        staff = Staff.objects.create(
            email=body["email"],
            display_name=body["displayName"],
            role=body["role"],
            outlet_id=body["outletId"],
            is_active=body["active"],
            password=make_password(body["password"]),
        )
        return jsonify(id=staff.id)

    @control.get("/mail")
    def list_mail() -> Response:
        return jsonify(
            [{"to": sent.to, "subject": sent.subject, "body": sent.body} for sent in mail.outbox]
        )

    @control.post("/mail/rejection")
    def reject_mail() -> Response:
        test_overrides.enter_context(use_rejecting_smtp_server())
        return jsonify({})

    @control.post("/workbook")
    def build_workbook() -> Response:
        workbook = Workbook()
        for row in request.get_json():
            workbook.worksheets[0].append(row)
        content = BytesIO()
        workbook.save(content)
        return Response(content.getvalue(), mimetype="application/octet-stream")

    @control.teardown_request
    def release_connection(_error: BaseException | None) -> None:
        connection.close()

    connection.close()
    return control
