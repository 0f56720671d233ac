/** Signs in from Welcome. */
export async function submitSignIn(page, { email, password }) {
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export function clickButton(page, name) {
  return page.getByRole('button', { name }).click();
}

export function clickSheetButton(page, name) {
  return page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Fills text inputs from `{ [label]: text }`. */
export async function fillFields(page, textByLabel) {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name }).fill(text);
  }
}

/** Opens Profile, then each row of `rowTitles` in turn. */
export async function openProfile(page, ...rowTitles) {
  await page.getByRole('button', { name: 'Profile', exact: true }).click();
  for (const title of rowTitles) await clickButton(page, title);
}
