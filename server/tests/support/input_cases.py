"""Phone and IBAN inputs. The app's tests read the same file, which keeps both validators in agreement."""

import json
from pathlib import Path

INPUT_CASES = json.loads(Path(__file__).with_suffix(".json").read_text())
