import { applyWrites } from '../queue/applyWrites';
import { buildDraftVisit, joinStart, toVisitFields } from '../visitFormRules';
import { getAccessWindowStart } from '../visitRules';
import { visitSchema } from '../visitSchemas';
import { buildVisit, buildWrite, getLocalTime } from './builders';

const VALID_VALUES = {
  propertyId: 'property-1',
  day: '2027-06-15',
  time: '14:00',
  durationMin: '30',
  prospectName: 'Emma Virtanen',
  prospectPhone: '+358 41 234 5678',
  notes: '',
};

function validateForm(values, context) {
  const { value, error } = visitSchema.validate(
    { ...VALID_VALUES, ...values },
    {
      context: {
        visit: null,
        visits: [],
        now: getLocalTime('12:00'),
        propertyIds: ['property-1'],
        ...context,
      },
    },
  );
  return error ? { errorKey: error.message } : { fields: toVisitFields(value) };
}

/** Returns a 10:00 visit, queued at 08:00, whose creation the server refused. */
function buildRefusedVisit(errorCode, laterFields) {
  const visit = buildVisit({ time: '10:00' });
  const writes = [buildWrite('create', visit, { start: visit.start }, errorCode)];
  if (laterFields) writes.push(buildWrite('update', visit, laterFields));
  return applyWrites([], writes)[0];
}

describe('local times', () => {
  const now = getLocalTime('12:00', '2027-03-26');

  test('29 March 10:00, booked before the clock change, takes the summer offset', () => {
    const { fields } = validateForm({ day: '2027-03-29', time: '10:00' }, { now });

    expect(fields.start).toBe('2027-03-29T08:00:00.000Z');
    expect(getAccessWindowStart(fields)).toEqual(new Date('2027-03-29T07:45:00Z'));
  });

  test('28 March 02:30, which the clock change skips, is an error', () => {
    const { errorKey } = validateForm({ day: '2027-03-28', time: '02:30' }, { now });

    expect(errorKey).toBe('visits.validation.timeSkipped');
  });

  test('15 June 00:30 is stored on the previous UTC day', () => {
    const { fields } = validateForm({ day: '2027-06-15', time: '00:30' }, { now });

    expect(fields.start).toBe('2027-06-14T22:30:00.000Z');
  });

  test('an untouched start in a repeated hour keeps its instant', () => {
    const start = joinStart({ day: '2027-10-31', time: '02:30' }, '2027-10-31T01:30:00Z');

    expect(start).toEqual(new Date('2027-10-31T01:30:00Z'));
  });
});

describe('a start in the past', () => {
  const heldVisit = buildRefusedVisit('visit_overlap', { status: 'done', outcome: 'interested' });

  test.each([
    ['a new visit', null, '11:00', 'startInPast'],
    ['a moved visit', buildVisit({ time: '10:00' }), '11:00', 'startInPast'],
    [
      'a refused visit that was not held',
      buildRefusedVisit('visit_overlap'),
      '11:00',
      'startInPast',
    ],
    ['a start that the server refused', buildRefusedVisit('start_in_past'), '10:00', 'startInPast'],
    ['a held visit, before its queuedAt', heldVisit, '07:00', 'startBeforeBooking'],
  ])('is refused for %s', (name, visit, time, expectedError) => {
    expect(validateForm({ time }, { visit }).errorKey).toBe(`visits.validation.${expectedError}`);
  });

  test.each([
    ['an edit that keeps it', buildVisit({ time: '10:00' }), '10:00'],
    ['a correction that keeps it', buildRefusedVisit('property_not_visitable'), '10:00'],
    ['a held visit, after its queuedAt', heldVisit, '11:00'],
  ])('is accepted for %s', (name, visit, time) => {
    expect(validateForm({ time }, { visit }).fields.start).toBe(getLocalTime(time).toISOString());
  });
});

test.each(['15', '37', ' 120 '])('the duration %p is accepted', (durationMin) => {
  expect(validateForm({ durationMin }).fields.durationMin).toBe(Number(durationMin));
});

test.each(['', '14', '121', '30.5', '1h'])('the duration %p is refused', (durationMin) => {
  expect(validateForm({ durationMin }).errorKey).toBe('visits.validation.durationInvalid');
});

test('a property that stopped taking visits while the form was open is refused', () => {
  expect(validateForm({}, { propertyIds: [] }).errorKey).toBe('visits.validation.propertyRequired');
});

test('blank notes become null, as on the server', () => {
  expect(validateForm({ notes: '  ' }).fields.notes).toBeNull();
});

test.each([
  ['today', undefined, getLocalTime('12:30')],
  ['a past day', getLocalTime('00:00', '2027-06-10'), getLocalTime('12:30')],
  ['a later day', getLocalTime('00:00', '2027-06-16'), getLocalTime('10:30', '2027-06-16')],
])('a new visit for %s starts in the first free future slot', (name, date, expectedStart) => {
  const visits = [buildVisit({ day: '2027-06-16', time: '10:00' })];

  expect(buildDraftVisit({ date }, visits, getLocalTime('12:12')).start).toEqual(expectedStart);
});
