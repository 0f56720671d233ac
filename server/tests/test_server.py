import subprocess
import sys


def test_missing_variable_is_named_before_workers_start(monkeypatch):
    monkeypatch.delenv("JWT_SECRET")
    command = [sys.executable, "-m", "doorfolio.server", "--port=0", "--workers=2"]

    result = subprocess.run(command, capture_output=True, text=True, timeout=120)

    assert (result.returncode, result.stderr) == (1, "validation_failed: jwt_secret: Field required\n")
