from typing import Any

from sqlalchemy import CTE, ColumnExpressionArgument, Select, select, true


def select_first_row_per_key(
    statement: Select[*tuple[Any, ...]], *secondary_order: ColumnExpressionArgument[Any]
) -> CTE:
    """Return one row of `statement` for each value of its first column, which must be indexed.

    This is a loose index scan: the recursion reads one row per value, where DISTINCT would read every row.
    `secondary_order` must continue that index. Without it, the query plan decides which row is returned.
    """
    key_column = statement.selected_columns[0]
    first_row = statement.order_by(key_column, *secondary_order).limit(1)
    # Without nesting, the CTE would keep the outer query from answering min() and max() from an index.
    rows = first_row.cte(recursive=True, nesting=True)
    next_row = first_row.where(key_column > rows.c[0]).lateral()
    return rows.union_all(select(next_row).select_from(rows).join(next_row, true()))
