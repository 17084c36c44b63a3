import {runInNewContext} from 'node:vm';
import {buildPolicy} from '../../../test/blocking/buildPolicy';
import {PLATFORM_IDS} from '../../types/identifiers';
import {buildLoadUrlScript, buildPageScript} from './pageScript';

// e2e/pageScript/ tests what the scripts do in a browser.

test.each(PLATFORM_IDS)('the script for %s is at most 10 kB', platformId => {
  const policy = buildPolicy(platformId, {
    purpose: 'messages',
    confinement: 'messages',
  });

  expect(Buffer.byteLength(buildPageScript(policy))).toBeLessThanOrEqual(
    10_000,
  );
});

test('a URL with quotes and markup stays text in the load script', () => {
  const url = 'https://x.com/");fail();//\'`</script>\\';
  const assign = jest.fn();

  runInNewContext(buildLoadUrlScript(url), {location: {assign}});

  expect(assign.mock.calls).toEqual([[url]]);
});
