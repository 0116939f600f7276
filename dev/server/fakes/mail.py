import httpx2
from fastapi import FastAPI

from luxkontor.mail.sender import Mail


class FakeMailSender:
    """Hands mail to a FakeMailService, which can run in another process."""

    def __init__(self, service_url: str) -> None:
        self._client = httpx2.AsyncClient(base_url=service_url, trust_env=False)

    async def send_mail(self, mail: Mail) -> None:
        response = await self._client.post("/messages", json=mail.model_dump(mode="json"))
        response.raise_for_status()


class FakeMailService:
    """Keeps received mail in memory."""

    def __init__(self) -> None:
        self.messages: list[Mail] = []
        self.app = FastAPI()
        self.app.post("/messages", status_code=204)(self.store_message)
        self.app.get("/messages")(self.list_messages)

    async def store_message(self, mail: Mail) -> None:
        self.messages.append(mail)

    async def list_messages(self, recipient: str | None = None) -> list[Mail]:
        return [mail for mail in self.messages if recipient in (None, mail.recipient)]
