import itertools
import re
from uuid import uuid4

import pytest

from tests.integration.client import get_status_and_code
from wordglass.accounts.tests.sign_in import (
    CODE_VERIFIER,
    REDIRECT_URI,
    build_authorization_query,
    find_code,
)

REQUIRED_VARIABLES = ["SECRET_KEY", "DATABASE_URL", "REDIS_URL", "EMAIL_URL", "AI_BASE_URL"]


class Browser:
    """Sends each request to a different server process, as a load balancer may."""

    def __init__(self, *clients):
        self.clients = itertools.cycle(clients)
        self.cookies = {}

    def send(self, method, path, **options):
        client = next(self.clients)
        # The cookies are Secure, so a cookie jar would not send them over loopback HTTP.
        cookie = "; ".join(f"{name}={value}" for name, value in self.cookies.items())
        headers = {"Cookie": cookie, "Origin": f"https://127.0.0.1:{client.base_url.port}"}
        response = client.request(method, path, headers=headers, **options)
        self.cookies.update({cookie.name: cookie.value for cookie in response.cookies.jar})
        if response.headers.get("Location", "").startswith("/"):
            return self.send("GET", response.headers["Location"])
        return response

    def submit(self, path, **fields):
        data = {"csrfmiddlewaretoken": self.cookies["csrftoken"], **fields}
        return self.send("POST", path, data=data)


def test_deployment_check_reports_no_warning(deployment):
    result = deployment.run_python("manage.py", "check", "--deploy", "--fail-level", "WARNING")

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_settings_require_the_variable(deployment, name):
    environment = {key: value for key, value in deployment.environment.items() if key != name}

    result = deployment.run_python("-c", "import config.settings", environment=environment)

    assert f"Set the {name} environment variable" in result.stderr


def test_server_refuses_to_start_with_the_fake_verifier(deployment):
    verifier = "dev.billing.FakePurchaseVerifier"
    environment = {**deployment.environment, "PURCHASE_VERIFIER": verifier}

    result = deployment.run_python("-c", "import config.asgi", environment=environment)

    assert result.returncode == 1
    assert "billing.E001" in result.stderr


def test_fake_purchase_token_is_refused(app):
    response = app.post("/purchases", json={"purchaseToken": f"fake-purchase:{uuid4()}"})

    assert get_status_and_code(response) == (503, "purchases_unavailable")


def test_test_logins_do_not_exist(app):
    assert app.post("/dev/sessions", json={"email": "dev@example.com"}).status_code == 404


def test_loopback_redirect_uri_is_refused(app):
    query = build_authorization_query(redirect_uri="http://localhost:8081/auth")

    assert app.get("/auth/authorize", params=query).status_code == 400


def test_plain_http_is_redirected_to_https(app):
    response = app.get("/account", headers={"X-Forwarded-Proto": "http"})

    assert response.headers["Location"].startswith("https://")


def test_hosted_page_loads_its_stylesheet(app):
    stylesheet_path = re.search(r'rel="stylesheet" href="(.+?)"', app.get("/privacy").text)[1]

    assert app.get(stylesheet_path).status_code == 200


def test_sign_in_works_across_processes(deployment, app, second_app):
    browser = Browser(app, second_app)
    browser.send("GET", "/auth/authorize", params=build_authorization_query())
    browser.submit("/auth/sign-in", email="hosted@example.com")
    text = deployment.smtp_server.messages[-1].get_body("plain").get_content()

    redirect = browser.submit("/auth/code", code=find_code(text)).headers["Location"]

    code = re.search(r"code=([\w-]+)", redirect)[1]
    body = {"code": code, "codeVerifier": CODE_VERIFIER, "redirectUri": REDIRECT_URI}
    app.set_access_token(app.post("/auth/session", json=body).json()["accessToken"])
    assert app.get("/account").json()["email"] == "hosted@example.com"
