"""The yearly payout statement, as CSV for a spreadsheet."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from typing import Literal
from zoneinfo import ZoneInfo

from doorfolio.models.payout import PayoutKind, PayoutLine

DecimalSeparator = Literal[".", ","]
Row = dict[str, object]

# Totals have a column of their own, so that summing "Amount" counts each line once.
COLUMNS = (
    "Period",
    "Date",
    "Type",
    "Property",
    "Address",
    "Monthly rent",
    "Rate (%)",
    "Amount",
    "Total",
    "Currency",
    "Status",
    "Paid on",
)
KIND_LABELS = {PayoutKind.SIGNING: "Signing bonus", PayoutKind.MONTHLY: "Monthly commission"}
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
# Spreadsheets in locales with a decimal comma split fields on semicolons.
DELIMITERS = {".": ",", ",": ";"}
LINE_TERMINATOR = "\r\n"


def build_statement(
    lines: Sequence[PayoutLine], time_zone: ZoneInfo, decimal_separator: DecimalSeparator
) -> bytes:
    rows = [build_line_row(line, time_zone) for line in lines] + build_total_rows(lines)

    delimiter = DELIMITERS[decimal_separator]
    content = delimiter.join(COLUMNS) + LINE_TERMINATOR
    for row in rows:
        cells = (format_cell(row.get(column, ""), decimal_separator) for column in COLUMNS)
        content += delimiter.join(cells) + LINE_TERMINATOR
    # Excel decodes a CSV file as UTF-8 only when it starts with a byte order mark.
    return content.encode("utf-8-sig")


def build_line_row(line: PayoutLine, time_zone: ZoneInfo) -> Row:
    return {
        "Period": line.period,
        "Date": line.due_date,
        "Type": KIND_LABELS[line.kind],
        "Property": quote_text(line.lease.assignment.property.title),
        "Address": quote_text(line.lease.assignment.property.address_line),
        "Monthly rent": line.base_rent,
        "Rate (%)": (line.rate * 100).normalize(),
        "Amount": line.amount,
        "Currency": line.currency,
        "Status": line.status.capitalize(),
        "Paid on": line.paid_at.astimezone(time_zone).date() if line.paid_at else "",
    }


def build_total_rows(lines: Sequence[PayoutLine]) -> list[Row]:
    totals: defaultdict[tuple[str, str, str], Decimal] = defaultdict(Decimal)
    for line in lines:
        totals["Month total", line.period, line.currency] += line.amount
        totals["Year total", str(line.due_date.year), line.currency] += line.amount
    return [
        {"Type": label, "Period": period, "Currency": currency, "Total": amount}
        for (label, period, currency), amount in sorted(totals.items())
    ]


def format_cell(value: object, decimal_separator: DecimalSeparator) -> str:
    if isinstance(value, Decimal):
        return f"{value:f}".replace(".", decimal_separator)
    return str(value)


def quote_text(text: str) -> str:
    """Quote free text, even without a delimiter in it, which the csv module cannot do per column.

    Gnumeric infers the delimiter from a quoted field. With no field quoted, or with all of them, it
    splits a semicolon file at its decimal commas.
    """
    # A leading apostrophe stops a spreadsheet from evaluating the cell as a formula.
    prefix = "'" if text.startswith(FORMULA_PREFIXES) else ""
    escaped_text = text.replace('"', '""')
    return f'"{prefix}{escaped_text}"'
