from uuid import uuid4

WINDOW = {"validFrom": "2027-06-15T08:00:00Z", "validTo": "2027-06-15T09:00:00Z"}
CODE_PATH = f"/locks/lk_7/codes/{uuid4()}"


async def test_protocol_route_refuses_a_wrong_token(lock_service):
    response = await lock_service.client.put(
        CODE_PATH, json=WINDOW, headers={"Authorization": "Bearer other"}
    )

    assert response.status_code == 401


async def test_put_after_delete_returns_410(lock_service):
    await lock_service.client.delete(CODE_PATH)

    response = await lock_service.client.put(CODE_PATH, json=WINDOW)

    assert response.status_code == 410


async def test_code_does_not_open_another_lock(issued_code, lock_service):
    assert not await lock_service.accepts_code(issued_code["code"], lock_id="lk_8")


async def test_behavior_with_lock_id_affects_only_that_lock(lock_service):
    await lock_service.set_behavior("fail", lock_id="lk_7")

    response = await lock_service.client.put(CODE_PATH, json=WINDOW)
    other_response = await lock_service.client.put(f"/locks/lk_8/codes/{uuid4()}", json=WINDOW)

    assert (response.status_code, other_response.status_code) == (503, 200)


async def test_next_code_is_used_once(lock_service):
    await lock_service.set_behavior(next_code="00481793")

    first_response = await lock_service.client.put(CODE_PATH, json=WINDOW)
    second_response = await lock_service.client.put(f"/locks/lk_7/codes/{uuid4()}", json=WINDOW)

    assert first_response.json()["code"] == "00481793"
    assert second_response.json()["code"] != "00481793"
