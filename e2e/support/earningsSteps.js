export function getMonthTotal(page, amount = '') {
  return page.getByRole('group', { name: `Month total ${amount}` });
}

/** `kind` is "Signing bonus" or "Monthly commission". */
export function getPayoutRow(page, kind) {
  return page.getByRole('button', { name: new RegExp(`^${kind}`) });
}

export function getProjectionTile(page) {
  return page.getByRole('button', { name: 'Projected' });
}
