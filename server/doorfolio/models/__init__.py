"""Imports every model module, so that Base.metadata is complete. Import a model from its own module."""

import doorfolio.models.access_code
import doorfolio.models.account
import doorfolio.models.agent
import doorfolio.models.assignment
import doorfolio.models.mail
import doorfolio.models.notification
import doorfolio.models.operations
import doorfolio.models.payout
import doorfolio.models.property
import doorfolio.models.rate_limit
import doorfolio.models.telemetry
import doorfolio.models.training
import doorfolio.models.visit
