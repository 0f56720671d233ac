import csv
from codecs import BOM_UTF8
from datetime import UTC, date, datetime
from decimal import Decimal
from io import StringIO
from zoneinfo import ZoneInfo

import pytest

from tests.factories.accounts import create_agent
from tests.factories.properties import create_assignment, create_leased_assignment, create_payout_line


def parse_rows(response, delimiter=","):
    return list(csv.DictReader(StringIO(response.content.decode("utf-8-sig")), delimiter=delimiter))


async def test_statement_is_a_utf_8_csv_attachment(agent_client):
    response = await agent_client.get("/payout-statements/2027")

    assert response.headers["Content-Type"] == "text/csv; charset=utf-8"
    assert response.headers["Content-Disposition"] == 'attachment; filename="doorfolio-statement-2027.csv"'
    assert response.content.startswith(BOM_UTF8)


@pytest.mark.time_machine(datetime(2027, 4, 30, 22, 30, tzinfo=UTC))
async def test_row_explains_its_line(agent_client, agent, override_settings):
    override_settings(time_zone=ZoneInfo("Europe/Helsinki"))
    assignment = await create_assignment(agent, state="leased", title='Töölö, the "tower" flat')
    await create_payout_line(assignment, kind="signing", status="paid")

    response = await agent_client.get("/payout-statements/2027")

    assert parse_rows(response)[0] == {
        "Period": "2027-03",
        "Date": "2027-03-15",
        "Type": "Signing bonus",
        "Property": 'Töölö, the "tower" flat',
        "Address": "Annankatu 12 B 7",
        "Monthly rent": "800.00",
        "Rate (%)": "50",
        "Amount": "400.00",
        "Total": "",
        "Currency": "EUR",
        "Status": "Paid",
        "Paid on": "2027-05-01",
    }


async def test_statement_holds_only_the_agents_lines_of_that_year_in_order(agent_client, agent):
    await create_payout_line(await create_leased_assignment(await create_agent()))
    assignment = await create_leased_assignment(agent)
    for due_date in (date(2028, 1, 1), date(2027, 12, 31), date(2027, 1, 1), date(2026, 12, 31)):
        await create_payout_line(assignment, due_date=due_date)

    response = await agent_client.get("/payout-statements/2027")

    assert [row["Date"] for row in parse_rows(response) if row["Amount"]] == ["2027-01-01", "2027-12-31"]


async def test_lines_of_one_day_are_ordered_by_amount(agent_client, agent):
    for monthly_rent in (800, 1200, 600, 1000):
        await create_payout_line(await create_leased_assignment(agent, monthly_rent=Decimal(monthly_rent)))

    response = await agent_client.get("/payout-statements/2027")

    assert [row["Amount"] for row in parse_rows(response)[:4]] == ["60.00", "50.00", "40.00", "30.00"]


async def test_totals_sum_the_rounded_lines_per_currency(agent_client, agent):
    for currency in ("EUR", "EUR", "EUR", "SEK"):
        await create_payout_line(
            await create_leased_assignment(agent, monthly_rent=Decimal("642.50"), currency=currency)
        )

    response = await agent_client.get("/payout-statements/2027")

    assert [(row["Period"], row["Currency"], row["Total"]) for row in parse_rows(response)[4:]] == [
        ("2027-03", "EUR", "96.39"),
        ("2027-03", "SEK", "32.13"),
        ("2027", "EUR", "96.39"),
        ("2027", "SEK", "32.13"),
    ]


@pytest.mark.parametrize("text", ["=1+1", "+1+1", "-1+1", "@SUM(A1)"])
async def test_text_that_starts_like_a_formula_is_escaped(agent_client, agent, text):
    await create_payout_line(await create_assignment(agent, state="leased", title=text, address_line=text))

    response = await agent_client.get("/payout-statements/2027")

    row = parse_rows(response)[0]
    assert row["Property"] == row["Address"] == f"'{text}"


async def test_decimal_comma_changes_numbers_and_the_delimiter_but_not_text(agent_client, agent):
    await create_payout_line(await create_assignment(agent, state="leased", title="Flat of 47.5 m²"))

    response = await agent_client.get("/payout-statements/2027", params={"decimalSeparator": ","})

    row = parse_rows(response, delimiter=";")[0]
    assert (row["Amount"], row["Property"]) == ("40,00", "Flat of 47.5 m²")


async def test_title_and_address_are_always_quoted(agent_client, agent):
    await create_payout_line(await create_assignment(agent, state="leased", title="Studio"))

    response = await agent_client.get("/payout-statements/2027", params={"decimalSeparator": ","})

    assert ';Monthly commission;"Studio";"Annankatu 12 B 7";800,00;' in response.text
