import { execFileSync } from 'node:child_process';

import { expect, test } from './support';

test('npm run dev:doorfolio runs the operations CLI', () => {
  const output = execFileSync('npm', ['run', 'dev:doorfolio', '--', '--help'], {
    encoding: 'utf8',
  });

  expect(output).toContain('set-agent-status');
});
