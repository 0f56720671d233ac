// Steps that an agent takes in Agenda, Visit Form and Visit Detail.
import { expect } from '@playwright/test';
import { format, isSameISOWeek, parse } from 'date-fns';

import { clickExactButton, openTab } from './steps';

/** Returns the local `time` on `day`. Tests run in the morning, so the afternoon is in the future. */
export function getLocalTime(time, day = new Date()) {
  return parse(time, 'HH:mm', day);
}

export async function openAgenda(page) {
  await openTab(page, 'Agenda');
  await expect(page.getByRole('button', { name: 'New visit' })).toBeVisible();
}

/** Selects a `day` of this week or the next in Agenda. */
export async function selectDay(page, day) {
  if (!isSameISOWeek(day, new Date())) await clickExactButton(page, 'Next week');
  await page.getByRole('radio', { name: format(day, 'EEEE') }).click();
}

export function getVisitRow(page, prospectName) {
  return page.getByRole('button', { name: prospectName });
}

/** Picks a `day` that the calendar's current page shows. */
export async function pickDate(page, day) {
  await page.getByRole('button', { name: 'Date:' }).click();
  await page.getByRole('button', { name: new RegExp(` ${format(day, 'd MMMM')}$`) }).click();
  await clickExactButton(page, 'Done');
}

export async function pickStartTime(page, time) {
  await page.getByRole('button', { name: 'Start time' }).click();
  await page.getByLabel('Time', { exact: true }).fill(time);
  await clickExactButton(page, 'Done');
}

export async function fillProspect(page, prospectName) {
  await page.getByRole('textbox', { name: 'Prospect name' }).fill(prospectName);
  await page.getByRole('textbox', { name: 'Prospect phone' }).fill('+358 41 234 5678');
}

/** Books a visit on the day that Agenda shows. The partner has one eligible property. */
export async function bookVisit(page, { time, prospectName }) {
  await clickExactButton(page, 'New visit');
  await pickStartTime(page, time);
  await fillProspect(page, prospectName);
  await clickExactButton(page, 'Save visit');
  await expect(getVisitRow(page, prospectName)).toBeVisible();
}

/** Edits the notes of a visit that Agenda shows, and returns to Agenda. */
export async function editNotes(page, prospectName, notes) {
  await getVisitRow(page, prospectName).click();
  await clickExactButton(page, 'Edit visit');
  await page.getByRole('textbox', { name: 'Notes' }).fill(notes);
  await clickExactButton(page, 'Save visit');
  await clickExactButton(page, 'Back');
}
