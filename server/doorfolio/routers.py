from doorfolio.auth.router import router as auth_router
from doorfolio.health.router import router as health_router
from doorfolio.notifications.router import router as notifications_router

ROUTERS = [
    auth_router,
    health_router,
    notifications_router,
]
