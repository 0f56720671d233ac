// Sample records that several screenshot files share.
import { subDays } from 'date-fns';

import {
  createPartnerWithProperty,
  createVisit,
  MAPPED_LOCATION,
  openAgenda,
  waitUntilStored,
} from '../support';

export const ASSIGNMENTS_URL = /\/assignments\?/;
export const VISITS_URL = /\/visits\?/;

export const PROSPECT = 'Mikael Lindqvist';
export const LONG_AGENT_NAME = 'Maria-Alexandra Vanhanen-Lindqvist von Hertzen';
export const LONG_ADDRESS = 'Pohjoinen Hesperiankatu 37 B 114, courtyard building';

export const SAMPLE_PROPERTY = {
  ...MAPPED_LOCATION,
  photoNames: ['living-room-04.jpg'],
  availabilityNotes: 'Vacant. Stair A, third floor, left of the lift.',
};

export const LONG_PROPERTY = {
  title: 'Exceptionally spacious top-floor family residence with a glazed balcony and sea views',
  addressLine: 'Pohjoinen Makasiinikatu 128 B, staircase C, apartment 1204',
  district: 'Kaartinkaupunki and the Southern Harbour Waterfront Quarter',
  rooms: 12,
  areaSqm: 312.5,
  rent: 12850.5,
  deposit: 38551.5,
};

export async function openAgendaWithVisit(openApp, visitFields, propertyFields) {
  const { partner, property } = await createPartnerWithProperty({
    ...SAMPLE_PROPERTY,
    ...propertyFields,
  });
  const visit = await createVisit(partner, property, {
    prospectName: PROSPECT,
    notes: 'Starts a new job in February. Asked about the bike storage.',
    queuedAt: subDays(new Date(), 1),
    ...visitFields,
  });
  const page = await openApp(partner);
  await openAgenda(page);
  await waitUntilStored(page, property.addressLine);
  return { page, partner, property, visit };
}
