"""Imports every model module, so that `metadata` describes the whole schema."""

import tallywave.accounts.models
import tallywave.activity.models
import tallywave.jobs.models
import tallywave.lists.models
import tallywave.password_reset.models
import tallywave.rate_limits.models
import tallywave.reminders.models
import tallywave.row_sets.models
import tallywave.scan_sessions.models
import tallywave.subscriptions.models
import tallywave.sync.models
import tallywave.tag_notes.models
from tallywave.database import Base

metadata = Base.metadata
