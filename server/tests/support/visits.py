from fastapi.encoders import jsonable_encoder

from tests.factories.visits import build_visit_payload


async def post_visit(client, assignment, **overrides):
    return await client.post("/visits", json=build_visit_payload(assignment, **overrides))


async def patch_visit(client, visit, **body):
    return await client.patch(f"/visits/{visit.id}", json=jsonable_encoder(body))
