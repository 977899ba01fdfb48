from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, literal, select, tuple_, union
from sqlalchemy.dialects.postgresql import distinct_on

from tallywave.activity.models import ActivityEvent
from tallywave.activity.schemas import (
    PAGE_SIZE,
    ActivityPage,
    ActivityQuery,
    ActivityRecord,
    ActivitySaveBody,
)
from tallywave.limits import RECENT_ACTIVITY_COUNT
from tallywave.sync.device_clock import CLOCK_TOLERANCE_MS, convert_to_milliseconds
from tallywave.sync.quota import require_within_quota
from tallywave.sync.scope import AccountScope

NEWEST_FIRST = (ActivityEvent.logged_at.desc(), ActivityEvent.id.desc())


def select_events(scope: AccountScope) -> Select[ActivityEvent]:
    return scope.select_rows(ActivityEvent).order_by(None)


def build_recent_condition(scope: AccountScope) -> ColumnElement[bool]:
    """Select what phones keep: the newest events, and each list's last one that hides a loss."""
    event_ids = select_events(scope).with_only_columns(ActivityEvent.id)
    newest_ids = event_ids.order_by(*NEWEST_FIRST).limit(RECENT_ACTIVITY_COUNT)
    hidden_loss_ids = (
        event_ids.where(ActivityEvent.unexplained_count > 0)
        .ext(distinct_on(ActivityEvent.list_id))
        .order_by(ActivityEvent.list_id, *NEWEST_FIRST)
    )
    return ActivityEvent.id.in_(union(newest_ids, hidden_loss_ids))


def read_page(scope: AccountScope, query: ActivityQuery) -> ActivityPage:
    position = tuple_(ActivityEvent.logged_at, ActivityEvent.id)
    cursor = tuple_(literal(query.before_time), literal(query.before_id))
    rows = select_events(scope).where(position < cursor).order_by(*NEWEST_FIRST)
    events = scope.database.scalars(rows.limit(PAGE_SIZE + 1)).all()
    return ActivityPage(
        events=[ActivityRecord.model_validate(event) for event in events[:PAGE_SIZE]],
        has_more=len(events) > PAGE_SIZE,
    )


def append_event(scope: AccountScope, event_id: UUID, body: ActivitySaveBody) -> ActivityEvent:
    """Store the event unless `event_id` is stored already, and return the stored one."""
    stored_event = scope.find_record(ActivityEvent, event_id)
    if stored_event is not None:
        return stored_event

    totals = select(func.sum(ActivityEvent.byte_count), func.max(ActivityEvent.logged_at))
    byte_count, last_logged_at = scope.database.execute(
        totals.where(ActivityEvent.account_id == scope.account_id)
    ).one()
    # The log has a quota of its own, so that a full account still records its deletions.
    require_within_quota(scope, byte_count or 0)

    arrival_time = max(convert_to_milliseconds(scope.now), (last_logged_at or 0) + 1)
    logged_at = min(body.logged_at or arrival_time, arrival_time)
    event = ActivityEvent(id=event_id, byte_count=len(body.model_dump_json().encode()))
    event.set_fields(body.model_dump(mode="json"))
    event.list_id = body.list_id
    event.logged_at = logged_at
    event.occurred_at = min(body.occurred_at, logged_at + CLOCK_TOLERANCE_MS)
    scope.publish_row(event)
    return event
