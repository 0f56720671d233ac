const STACK_FRAME_PATTERN = /^\s+at /;

/**
 * Returns the type and the stack frames of a thrown value. The message is omitted, because it can
 * quote any value in memory, such as an access code or a prospect's name.
 */
export function describeError(error) {
  if (typeof error?.stack !== 'string') return `Thrown value of type ${typeof error}`;

  const stackFrames = error.stack
    .replace(error.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  return [error.name, ...stackFrames].join('\n');
}
