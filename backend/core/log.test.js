import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLog } from './log.js';

test('an error that quotes its input is logged without it', () => {
  const lines = [];
  const log = createLog('info', { write: (line) => lines.push(JSON.parse(line)) });
  const badValue = new Error('invalid input syntax for type date: "Pancreatitis"');
  log.error({ err: Object.assign(badValue, { code: '22007', where: 'Pancreatitis' }) }, 'Failed');
  try {
    JSON.parse('Pancreatitis');
  } catch (error) {
    log.error({ err: error }, 'Failed');
  }
  assert.doesNotMatch(JSON.stringify(lines), /Pancreatitis/);
  assert.equal(lines[0].err.code, '22007');
  assert.match(lines[1].err.stack, /log\.test\.js/);
});
