import {readFileSync} from 'node:fs';
import {MAX_GRACE_SECONDS} from '../../src/lib/limits/durations';

const STATE_MACHINE_PATH =
  'modules/app-protection/android/src/main/java/app/errand/appprotection/InterceptStateMachine.kt';

test('the service and the app have the same maximum grace period', () => {
  const source = readFileSync(STATE_MACHINE_PATH, 'utf8');

  const [, literal] = source.match(/MAX_GRACE_MS = ([\d_]+)L/);

  expect(Number(literal.replaceAll('_', ''))).toBe(MAX_GRACE_SECONDS * 1000);
});
