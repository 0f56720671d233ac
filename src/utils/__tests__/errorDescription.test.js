import { describeError } from '../errorDescription';

test('a description has the error type and the stack frames', () => {
  expect(describeError(new RangeError('Invalid time value'))).toMatch(
    /^RangeError\n\s+at .*errorDescription\.test\.js/,
  );
});

test('a message line that resembles a stack frame is omitted', () => {
  expect(describeError(new Error('notes=Meet\n  at the door of Elias'))).not.toContain('Elias');
});

test('a thrown string is described by its type only', () => {
  expect(describeError('482913')).toBe('Thrown value of type string');
});
