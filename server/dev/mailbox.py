from tallywave.mail import Mail


class Mailbox:
    """A mailer that keeps its mails in memory, oldest first."""

    def __init__(self) -> None:
        self.mails: list[Mail] = []

    def send_mail(self, mail: Mail) -> None:
        self.mails.append(mail)
