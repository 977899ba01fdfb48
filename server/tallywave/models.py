"""Imports every model module, so that `metadata` describes the whole schema."""

import tallywave.accounts.models
import tallywave.jobs.models
import tallywave.password_reset.models
import tallywave.rate_limits.models
import tallywave.subscriptions.models
from tallywave.database import Base

metadata = Base.metadata
