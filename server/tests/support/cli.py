import subprocess
import sys
from pathlib import Path

EXECUTABLE = Path(sys.executable).with_name("doorfolio")


def run_cli(*arguments, **options):
    return subprocess.run([EXECUTABLE, *map(str, arguments)], capture_output=True, text=True, **options)
