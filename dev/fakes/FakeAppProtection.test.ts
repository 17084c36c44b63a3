import {FakeAppProtection} from './FakeAppProtection';
import {FakeClock} from './FakeClock';

const INSTAGRAM = 'com.instagram.android';

async function protectInstagram({graceUntilMs = 0} = {}) {
  jest.useFakeTimers({now: 0});
  const protection = new FakeAppProtection(new FakeClock());
  const intercepts: string[] = [];
  protection.grantPermission();
  protection.subscribeToIntercepts(packageName => intercepts.push(packageName));
  await protection.setProtectedPackages([
    {packageName: INSTAGRAM, graceUntilMs},
  ]);
  return {protection, intercepts};
}

test('intercepts only the protected package', async () => {
  const {protection, intercepts} = await protectInstagram();

  protection.launchApp('com.example.maps');
  protection.launchApp(INSTAGRAM);

  expect(intercepts).toEqual([INSTAGRAM]);
});

test('intercepts nothing while the service is disconnected', async () => {
  const {protection, intercepts} = await protectInstagram();
  protection.disconnectService();

  protection.launchApp(INSTAGRAM);

  expect(intercepts).toEqual([]);
});

test.each([
  [299_999, 0],
  [300_000, 1],
])(
  '%i ms into a 5-minute grace period, reports %i intercepts',
  async (elapsedMs, expectedCount) => {
    const {protection, intercepts} = await protectInstagram({
      graceUntilMs: 300_000,
    });
    protection.launchApp(INSTAGRAM);

    jest.advanceTimersByTime(elapsedMs);

    expect(intercepts).toHaveLength(expectedCount);
  },
);

test('does not interrupt another app when a grace period expires', async () => {
  const {protection, intercepts} = await protectInstagram({
    graceUntilMs: 300_000,
  });
  protection.launchApp(INSTAGRAM);
  protection.launchApp('com.example.maps');

  jest.advanceTimersByTime(300_000);

  expect(intercepts).toEqual([]);
});
