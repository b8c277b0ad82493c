"""A loopback SMTP server that requires TLS and credentials."""

import ssl
from base64 import b64encode
from contextlib import contextmanager, suppress
from datetime import UTC, datetime, timedelta
from email import message_from_bytes, policy
from ipaddress import ip_address
from socketserver import BaseRequestHandler, TCPServer
from threading import Thread

from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

USERNAME = "clearway"
PASSWORD = "sample-password"
UNKNOWN_RECIPIENT = "unknown-recipient@example.org"
AUTH_COMMAND = b"AUTH PLAIN " + b64encode(f"\0{USERNAME}\0{PASSWORD}".encode())


class SmtpHandler(BaseRequestHandler):
    is_encrypted = False
    is_authenticated = False

    def handle(self):
        self.reader = self.request.makefile("rb")
        with suppress(OSError):
            if self.server.security == "tls":
                self.start_tls()
            self.send_reply("220 ready")
            while line := self.reader.readline().strip():
                self.handle_command(line)
        self.reader.close()
        self.request.close()

    def start_tls(self):
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.reader = self.request.makefile("rb")
        self.is_encrypted = True

    def send_reply(self, text):
        self.request.sendall(f"{text}\r\n".encode())

    def handle_command(self, line):
        match line.split()[0].upper():
            case b"EHLO":
                self.send_reply(
                    f"250-ready\r\n250 {'AUTH PLAIN' if self.is_encrypted else 'STARTTLS'}"
                )
            case b"STARTTLS":
                self.send_reply("220 ready")
                self.start_tls()
            case b"AUTH":
                self.is_authenticated = line == AUTH_COMMAND
                self.send_reply("235 accepted" if self.is_authenticated else "535 rejected")
            case b"RCPT" if UNKNOWN_RECIPIENT.encode() in line:
                self.send_reply(f"550 <{UNKNOWN_RECIPIENT}> is unknown")
            case b"MAIL" | b"RCPT" | b"RSET":
                self.send_reply("250 accepted" if self.is_authenticated else "530 rejected")
            case b"DATA":
                self.send_reply("354 continue")
                content = b"".join(iter(self.reader.readline, b".\r\n"))
                self.server.messages.append(message_from_bytes(content, policy=policy.default))
                self.send_reply("250 accepted")
            case b"QUIT":
                self.send_reply("221 closing")


@contextmanager
def run_smtp_server(security, certificate_path):
    _write_certificate(certificate_path)
    with TCPServer(("127.0.0.1", 0), SmtpHandler) as server:
        server.security = security
        server.messages = []
        server.tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        server.tls_context.load_cert_chain(certificate_path)
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
        yield server
        server.shutdown()


def _write_certificate(path):
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Test SMTP server")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(name)
        .public_key(key.public_key())
        .serial_number(1)
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=1))
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))]), critical=False
        )
        .sign(key, SHA256())
    )
    key_pem = key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    path.write_bytes(key_pem + certificate.public_bytes(Encoding.PEM))
