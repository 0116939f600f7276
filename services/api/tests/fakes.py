class RecordingMailSender:
    def __init__(self):
        self.messages = []

    async def send_mail(self, mail):
        self.messages.append(mail)
