from clearway.plan_api import plan_router, queue_router, removal_router

plan_routers = [plan_router.router, queue_router.router, removal_router.router]
