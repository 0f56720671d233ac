from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]
DATA_DIRECTORY = Path(__file__).parent / "data"
PHOTO_DIRECTORY = SERVER_DIRECTORY / "dev" / "photos"
LOGINS_PATH = SERVER_DIRECTORY.parent / "dev" / "accounts.json"
