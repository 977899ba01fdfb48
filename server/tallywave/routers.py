from tallywave.accounts.router import deletion_status_router
from tallywave.accounts.router import router as accounts_router
from tallywave.activity.router import router as activity_router
from tallywave.change_feed.router import router as change_feed_router
from tallywave.deletion_page.router import router as deletion_page_router
from tallywave.health import router as health_router
from tallywave.lists.router import router as lists_router
from tallywave.live_updates.router import router as live_updates_router
from tallywave.password_reset.router import router as password_reset_router
from tallywave.reminders.router import router as reminders_router
from tallywave.scan_sessions.router import router as scan_sessions_router
from tallywave.subscriptions.router import router as subscriptions_router
from tallywave.tag_notes.router import router as tag_notes_router

ROUTERS = [
    health_router,
    accounts_router,
    deletion_status_router,
    password_reset_router,
    deletion_page_router,
    subscriptions_router,
    lists_router,
    scan_sessions_router,
    reminders_router,
    tag_notes_router,
    activity_router,
    change_feed_router,
    live_updates_router,
]
