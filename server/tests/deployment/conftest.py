"""Runs deploy/nginx.conf on loopback, changing only its addresses and file paths."""

import shutil
import socket
import ssl
import subprocess
from pathlib import Path
from typing import NamedTuple

import httpx2
import pytest

from tests.documents import REPOSITORY_DIRECTORY
from tests.processes import find_free_port, start_process, wait_until
from tests.servers import serve_on_loopback

# /usr/sbin is not on an unprivileged user's PATH.
NGINX_PATH = shutil.which("nginx") or "/usr/sbin/nginx"
MAIN_CONFIGURATION = """
daemon off;
pid nginx.pid;
events {}
http {
    access_log off;
    client_body_temp_path temp;
    proxy_temp_path temp;
    fastcgi_temp_path temp;
    scgi_temp_path temp;
    uwsgi_temp_path temp;
    include weighpoint.conf;
}
"""
CREATE_CERTIFICATE = """
openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 1 \
    -subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem
"""


class Proxy(NamedTuple):
    address: str
    ssl_context: ssl.SSLContext
    directory: Path

    def read_logs(self):
        return "".join(path.read_text() for path in self.directory.glob("*.log"))


def write_configuration(directory, port, upstream_address):
    configuration = (REPOSITORY_DIRECTORY / "deploy/nginx.conf").read_text()
    for original, replacement in {
        "listen 443": f"listen 127.0.0.1:{port}",
        "127.0.0.1:8000": upstream_address,
        "/etc/weighpoint": str(directory),
        "/var/log/nginx": str(directory),
    }.items():
        assert original in configuration
        configuration = configuration.replace(original, replacement)
    (directory / "weighpoint.conf").write_text(configuration)
    (directory / "nginx.conf").write_text(MAIN_CONFIGURATION)
    subprocess.run(CREATE_CERTIFICATE.split(), cwd=directory, check=True, capture_output=True)


def is_listening(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


@pytest.fixture
async def upstream_address(app):
    async with serve_on_loopback(app) as base_url:
        yield base_url.removeprefix("http://")


@pytest.fixture
async def proxy(upstream_address, tmp_path):
    port = find_free_port()
    write_configuration(tmp_path, port, upstream_address)
    async with start_process(NGINX_PATH, "-p", tmp_path, "-c", "nginx.conf", "-e", "startup.log"):
        await wait_until(lambda: is_listening(port))
        ssl_context = ssl.create_default_context(cafile=tmp_path / "fullchain.pem")
        yield Proxy(f"127.0.0.1:{port}", ssl_context, tmp_path)


@pytest.fixture
async def proxy_client(proxy):
    async with httpx2.AsyncClient(
        base_url=f"https://{proxy.address}", verify=proxy.ssl_context, timeout=30
    ) as client:
        yield client
