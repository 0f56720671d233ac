from decimal import Decimal
from uuid import uuid4

import pytest

from tests.factories.accounts import create_agent
from tests.factories.properties import create_assignment, create_property
from tests.support.recorders import record_statements


async def get_titles(agent_client, **params):
    response = await agent_client.get("/properties", params=params)
    return [item["title"] for item in response.json()["items"]]


@pytest.fixture
async def portfolio():
    await create_property(title="medium", district="Töölö", rooms=2, rent=Decimal("1200"))
    await create_property(title="small", district="Kamppi", rooms=1, rent=Decimal("850.50"))
    await create_property(title="large", district="kamppi", rooms=3, rent=Decimal("2000"))
    await create_property(title="offline", district="Eira", rooms=5, rent=Decimal("100"), status="offline")
    await create_property(title="elsewhere", district="Tapiola", rooms=4, rent=Decimal("3000"), city="Espoo")


@pytest.mark.usefixtures("portfolio")
@pytest.mark.parametrize(
    ("params", "expected_titles"),
    [
        ({}, ["large", "small", "medium"]),
        ({"sortBy": "rent_asc"}, ["small", "medium", "large"]),
        ({"sortBy": "rent_desc"}, ["large", "medium", "small"]),
        ({"district": "Kamppi"}, ["large", "small"]),
        ({"district": " toolo "}, ["medium"]),
        ({"rooms": 2}, ["medium"]),
        ({"rentMin": "850.50", "rentMax": "1200"}, ["small", "medium"]),
        ({"district": "Kamppi", "rentMin": "850.51"}, ["large"]),
    ],
)
async def test_portfolio_is_filtered_and_sorted(agent_client, params, expected_titles):
    assert await get_titles(agent_client, **params) == expected_titles


async def test_portfolio_matches_another_spelling_of_the_city(agent_client):
    await create_property(title="match", city="HÉLSINKI")

    assert await get_titles(agent_client) == ["match"]


@pytest.mark.parametrize("sort_by", ["newest", "rent_asc", "rent_desc"])
async def test_pages_hold_each_property_of_equal_rent_once(agent_client, sort_by):
    for title in "abc":
        await create_property(title=title)
    params = {"sortBy": sort_by, "limit": 2}
    first_page = (await agent_client.get("/properties", params=params)).json()

    remaining_titles = await get_titles(agent_client, **params, cursor=first_page["nextCursor"])

    assert sorted([item["title"] for item in first_page["items"]] + remaining_titles) == ["a", "b", "c"]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("rooms", "10000000000"),
        ("rentMin", "NaN"),
        ("rentMax", "-1"),
        ("district", "a\x00"),
        ("sortBy", "size"),
    ],
)
async def test_invalid_filter_returns_422(agent_client, name, value):
    response = await agent_client.get("/properties", params={name: value})

    assert response.status_code == 422
    assert response.json()["fieldErrors"].keys() == {name}


@pytest.mark.usefixtures("portfolio")
@pytest.mark.parametrize(("params", "expected_count"), [({}, 3), ({"district": "Kamppi", "rentMax": 900}, 1)])
async def test_count_applies_the_filters_of_the_list(agent_client, params, expected_count):
    response = await agent_client.get("/properties/count", params=params)

    assert response.json() == {"count": expected_count}


@pytest.mark.usefixtures("portfolio")
async def test_filter_options_describe_the_portfolio(agent_client):
    response = await agent_client.get("/properties/filter-options")

    assert response.json() == {
        "districts": ["Kamppi", "Töölö"],
        "rooms": [1, 2, 3],
        "rentMin": 850.5,
        "rentMax": 2000,
        "currency": "EUR",
    }


async def test_filter_options_have_no_currency_when_properties_differ_in_it(agent_client):
    await create_property(currency="EUR")
    await create_property(currency="SEK")

    response = await agent_client.get("/properties/filter-options")

    assert response.json()["currency"] is None


async def test_filter_options_of_an_empty_portfolio_are_empty(agent_client):
    response = await agent_client.get("/properties/filter-options")

    assert response.json() == {
        "districts": [],
        "rooms": [],
        "rentMin": None,
        "rentMax": None,
        "currency": None,
    }


@pytest.mark.usefixtures("portfolio")
async def test_list_takes_one_query_after_authentication(agent_client):
    with record_statements() as statements:
        await agent_client.get("/properties")

    assert len(statements) == 2


async def test_list_item_equals_the_detail(agent_client):
    property_ = await create_property(photo_ids=[uuid4()], availability_notes="From May")

    list_response = await agent_client.get("/properties")
    detail_response = await agent_client.get(f"/properties/{property_.id}")

    assert list_response.json()["items"] == [detail_response.json()]


async def test_estimated_earnings_are_rounded_like_payout_lines(agent_client):
    property_ = await create_property(rent=Decimal("642.50"))

    response = await agent_client.get(f"/properties/{property_.id}")

    assert response.json()["estimatedEarnings"] == {"signing": 321.25, "monthly": 32.13}


@pytest.mark.parametrize("state", ["reserved", "marketing", "leased", "ended"])
async def test_agent_can_read_the_property_of_their_assignment(agent_client, agent, state):
    assignment = await create_assignment(agent, state=state)

    response = await agent_client.get(f"/properties/{assignment.property_id}")

    assert response.status_code == 200


@pytest.mark.parametrize("overrides", [{"city": "Espoo"}, {"status": "offline"}])
async def test_property_outside_the_portfolio_returns_404(agent_client, overrides):
    property_ = await create_property(**overrides)

    response = await agent_client.get(f"/properties/{property_.id}")

    assert response.status_code == 404


async def test_property_of_another_agent_returns_404(agent_client):
    assignment = await create_assignment(await create_agent())

    response = await agent_client.get(f"/properties/{assignment.property_id}")

    assert response.status_code == 404
