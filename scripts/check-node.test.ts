import { spawnSync } from 'node:child_process';

import { expect, test } from 'vitest';

function checkAs(version: string) {
  const pretend = `Object.defineProperty(process.versions, 'node', { value: '${version}' })`;
  const script = `${import.meta.dirname}/check-node.js`;
  return spawnSync(process.execPath, ['--import', `data:text/javascript,${pretend}`, script], {
    encoding: 'utf8',
  });
}

test('an older Node is refused in plain words', () => {
  expect(checkAs('22.11.0')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('needs Node 24 or newer, and this is Node 22.11.0'),
  });
});

test('Node 24 is let through in silence', () => {
  expect(checkAs('24.0.0')).toMatchObject({ status: 0, stderr: '' });
});
