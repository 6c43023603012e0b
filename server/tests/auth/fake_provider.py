"""A minimal OpenID Connect provider whose answers a test can corrupt."""

import secrets
import time
from urllib.parse import parse_qsl, urlsplit

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse
from joserfc import jwt
from joserfc.jwk import RSAKey

KEY_PARAMETERS = {"kid": "signing"}
PUBLISHED_KEY = RSAKey.generate_key(2048, KEY_PARAMETERS)


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


class FakeProvider:
    def __init__(self):
        self.issuer = None
        self.signing_key = PUBLISHED_KEY
        self.metadata_overrides = {}
        self.id_token_claims = {"sub": "amina", "name": "Amina Yusuf", "phone_number": "+20100555"}
        self.userinfo_claims = {"sub": "amina"}
        self.requests_by_code = {}
        self.app = FastAPI()
        self.app.get("/.well-known/openid-configuration")(self.get_metadata)
        self.app.get("/keys")(lambda: {"keys": [PUBLISHED_KEY.as_dict(private=False)]})
        self.app.get("/userinfo")(lambda: self.userinfo_claims)
        self.app.post("/token")(self.issue_token)

    def get_metadata(self):
        return {
            "issuer": self.issuer,
            "authorization_endpoint": f"{self.issuer}/authorize",
            "token_endpoint": f"{self.issuer}/token",
            "jwks_uri": f"{self.issuer}/keys",
            "userinfo_endpoint": f"{self.issuer}/userinfo",
            "id_token_signing_alg_values_supported": ["RS256"],
            **self.metadata_overrides,
        }

    def authorize(self, authorization_url):
        """Act as the hosted login page. Return the query of the redirect to the callback."""
        request = parse_query(authorization_url)
        code = secrets.token_hex(8)
        self.requests_by_code[code] = request
        return {"code": code, "state": request["state"]}

    async def issue_token(self, http_request: Request):
        form = dict(parse_qsl((await http_request.body()).decode()))
        request = self.requests_by_code.pop(form["code"], {})
        if request.get("code_challenge") != create_s256_code_challenge(form["code_verifier"]):
            return JSONResponse({"error": "invalid_grant"}, 400)
        claims = {
            "iss": self.issuer,
            "aud": request["client_id"],
            "nonce": request["nonce"],
            "iat": int(time.time()),
            "exp": int(time.time()) + 3600,
            **self.id_token_claims,
        }
        return {
            "token_type": "Bearer",
            "access_token": secrets.token_hex(8),
            "id_token": jwt.encode({"alg": "RS256", **KEY_PARAMETERS}, claims, self.signing_key),
        }


class SignInFlow:
    """The steps that the app and its browser take."""

    def __init__(self, client, provider):
        self.client = client
        self.provider = provider
        self.code_verifier = None

    async def start(self, return_url="weighpoint://return"):
        return await self.client.post("/auth/start", json={"returnUrl": return_url})

    async def authorize(self):
        """Return the query with which the provider redirects to the callback."""
        login = (await self.start()).json()
        self.code_verifier = login["codeVerifier"]
        return self.provider.authorize(login["authorizationUrl"])

    async def send_callback(self, query):
        """Return the query with which the API redirects to the app."""
        response = await self.client.get("/auth/callback", params=query)
        return parse_query(response.headers["Location"])

    async def return_to_app(self):
        return await self.send_callback(await self.authorize())

    async def exchange_code(self, code):
        body = {"code": code, "codeVerifier": self.code_verifier}
        return await self.client.post("/auth/session", json=body)

    async def sign_in(self):
        """Return the body of POST /auth/session."""
        return (await self.exchange_code((await self.return_to_app())["code"])).json()
