/** Signs in from Welcome. */
export async function submitSignIn(page, { email, password }) {
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Clicks the button whose accessible name contains `name`. */
export function clickButton(page, name) {
  return page.getByRole('button', { name }).click();
}

export function clickExactButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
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

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** `block` is the heading's position in the viewport: 'start' or 'center'. */
export function scrollToHeading(page, name, block = 'center') {
  return page
    .getByRole('heading', { name })
    .evaluate((heading, options) => heading.scrollIntoView(options), { block });
}
