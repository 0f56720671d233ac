import { getPropertyState } from '../propertyState';

test('an active assignment overrides an outdated copy of the property', () => {
  expect(getPropertyState({ status: 'available' }, { state: 'reserved' })).toBe('reserved');
});

test('a taken property is unavailable', () => {
  expect(getPropertyState({ status: 'available', isTaken: true })).toBe('unavailable');
});

test('a republished property is available to its former agent', () => {
  expect(getPropertyState({ status: 'available' }, { state: 'ended' })).toBe('available');
});

test("a former agent does not get the state of another agent's assignment", () => {
  expect(getPropertyState({ status: 'marketing', assignedAgentId: null }, { state: 'ended' })).toBe(
    'ended',
  );
});

test("the agent's own property has its state before the assignment loads", () => {
  expect(getPropertyState({ status: 'reserved', assignedAgentId: 'agent-1' })).toBe('reserved');
});
