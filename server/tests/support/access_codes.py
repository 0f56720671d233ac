async def request_code(client, visit, **body):
    return await client.post(f"/visits/{visit.id}/access-codes", json=body or None)


async def issue_code(client, visit, **body):
    """Request a code and return the response body."""
    return (await request_code(client, visit, **body)).raise_for_status().json()


async def read_current_code(client, visit):
    return await client.get(f"/visits/{visit.id}/access-codes/current")
