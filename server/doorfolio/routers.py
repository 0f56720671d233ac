from doorfolio.auth.router import router as auth_router
from doorfolio.health.router import router as health_router

ROUTERS = [
    auth_router,
    health_router,
]
