import json

from django.conf import settings

from tendero.promotions.push import PushResult


class RecordingPushSender:
    """Appends each batch to pushes.jsonl in the data directory and reports it as delivered."""

    def send(self, tokens: list[str], body: str) -> PushResult:
        with (settings.DATA_DIRECTORY / "pushes.jsonl").open("a") as file:
            file.write(json.dumps({"tokens": tokens, "body": body}) + "\n")
        return PushResult(recipients=len(tokens), delivered=len(tokens))
