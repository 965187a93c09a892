import base64
import hashlib
import hmac

from cryptography.fernet import Fernet

from playlode.core.dependencies import get_settings


def compute_digest(text: str) -> str:
    """Return a keyed hash, so that short or personal `text` cannot be guessed from the database."""
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.new(secret_key.encode(), text.encode(), hashlib.sha256).hexdigest()


def encrypt_text(plaintext: str) -> str:
    return _create_cipher().encrypt(plaintext.encode()).decode()


def decrypt_text(ciphertext: str) -> str:
    return _create_cipher().decrypt(ciphertext).decode()


def _create_cipher() -> Fernet:
    encryption_key = get_settings().encryption_key.get_secret_value()
    return Fernet(base64.urlsafe_b64encode(hashlib.sha256(encryption_key.encode()).digest()))
