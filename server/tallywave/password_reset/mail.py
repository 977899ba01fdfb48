from datetime import timedelta

from tallywave.mail import Mail
from tallywave.schemas import Language

SUBJECTS: dict[Language, str] = {
    "en": "Your Tallywave password reset code",
    "my": "Tallywave စကားဝှက် ပြန်သတ်မှတ်ရန် ကုဒ်",
}

BODIES: dict[Language, str] = {
    "en": (
        "Enter this code in Tallywave to choose a new password:\n\n"
        "{code}\n\n"
        "It works once, for {minutes} minutes. Don't share it with anyone.\n"
        "If you didn't ask for it, ignore this e-mail. Your password stays the same.\n"
    ),
    "my": (
        "စကားဝှက်အသစ် သတ်မှတ်ရန် ဤကုဒ်ကို Tallywave တွင် ရိုက်ထည့်ပါ။\n\n"
        "{code}\n\n"
        "ဤကုဒ်ကို {minutes} မိနစ်အတွင်း တစ်ကြိမ်သာ သုံးနိုင်ပါသည်။ မည်သူ့ကိုမျှ မပေးပါနှင့်။\n"
        "သင် မတောင်းဆိုထားပါက ဤအီးမေးလ်ကို လျစ်လျူရှုပါ။ သင့်စကားဝှက် ပြောင်းလဲမည် မဟုတ်ပါ။\n"
    ),
}


def build_reset_mail(recipient: str, language: Language, code: str, ttl: timedelta) -> Mail:
    body = BODIES[language].format(code=code, minutes=ttl // timedelta(minutes=1))
    return Mail(recipient, SUBJECTS[language], body)
