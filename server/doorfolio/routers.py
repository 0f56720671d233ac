from doorfolio.access_codes.operations_router import router as access_codes_operations_router
from doorfolio.access_codes.router import router as access_codes_router
from doorfolio.agents.operations_router import router as agents_operations_router
from doorfolio.agents.router import router as agents_router
from doorfolio.assignments.operations_router import router as assignments_operations_router
from doorfolio.assignments.router import router as assignments_router
from doorfolio.auth.operations_router import router as auth_operations_router
from doorfolio.auth.router import router as auth_router
from doorfolio.events.router import router as events_router
from doorfolio.health.router import router as health_router
from doorfolio.media.router import router as media_router
from doorfolio.notifications.router import router as notifications_router
from doorfolio.payouts.operations_router import router as payouts_operations_router
from doorfolio.payouts.router import router as payouts_router
from doorfolio.platform_settings.router import router as platform_settings_router
from doorfolio.privacy.page_router import router as privacy_page_router
from doorfolio.privacy.router import router as privacy_router
from doorfolio.properties.operations_router import router as properties_operations_router
from doorfolio.properties.router import router as properties_router
from doorfolio.security.router import router as security_router
from doorfolio.telemetry.operations_router import router as telemetry_operations_router
from doorfolio.telemetry.router import router as telemetry_router
from doorfolio.training.operations_router import router as training_operations_router
from doorfolio.training.page_router import router as training_page_router
from doorfolio.training.router import router as training_router
from doorfolio.visits.operations_router import router as visits_operations_router
from doorfolio.visits.router import router as visits_router

ROUTERS = [
    # Routes are matched in order, so the most requested come first.
    visits_router,
    properties_router,
    access_codes_operations_router,
    access_codes_router,
    agents_operations_router,
    agents_router,
    assignments_operations_router,
    assignments_router,
    auth_operations_router,
    auth_router,
    events_router,
    health_router,
    media_router,
    notifications_router,
    payouts_operations_router,
    payouts_router,
    properties_operations_router,
    platform_settings_router,
    privacy_page_router,
    privacy_router,
    security_router,
    telemetry_operations_router,
    telemetry_router,
    training_operations_router,
    training_page_router,
    training_router,
    visits_operations_router,
]
