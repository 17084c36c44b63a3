import type {Page} from '@playwright/test';
import {createSampleData} from '../../dev/sampleData';
import {createI18n} from '../../src/lib/i18n/createI18n';
import {
  buildProtectedApp,
  buildRoutine,
  buildSettings,
  NOW,
  TODAY,
} from '../../test/builders';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/preview';
import {expectHeading, pressButton} from '../support/sessionActions';

const LANGUAGE_TAGS = [
  ['ko', 'ko-KR'],
  ['zh', 'zh-Hans-CN'],
] as const;

const INSTAGRAM = buildProtectedApp();
const REDDIT = buildProtectedApp({
  packageName: 'com.reddit.frontpage',
  label: 'Reddit',
});

async function pressControl(page: Page, role, namePrefix: string) {
  await page.getByRole(role, {name: new RegExp(`^${namePrefix}`)}).click();
}

/** Returns the Korean and Chinese texts that are wider than their element, or a line taller. */
function findClippedTexts(page: Page) {
  return page
    .getByText(/[\p{Script=Hangul}\p{Script=Han}]/u)
    .evaluateAll(elements =>
      elements
        .filter(
          element =>
            element.scrollWidth > element.clientWidth ||
            element.scrollHeight - element.clientHeight >
              parseFloat(getComputedStyle(element).fontSize),
        )
        .map(element => element.textContent),
    );
}

for (const [language, languageTag] of LANGUAGE_TAGS) {
  const {t} = createI18n(language);
  // 12-hour times are the wider ones.
  const settings = {language: languageTag, timeFormat: '12h'} as const;

  async function captureTranslation(page: Page, name: string) {
    await captureScreen(page, `${language}-${name}`);
    expect.soft(await findClippedTexts(page), `Clipped in ${name}`).toEqual([]);
  }

  test(`${language}: onboarding and empty states`, async ({page, preview}) => {
    await preview.openApp({isFirstLaunch: true, settings});
    await captureTranslation(page, 'onboarding-welcome');
    await pressButton(page, t('onboarding.welcome.action'));
    await captureTranslation(page, 'onboarding-purposes');
    await pressButton(page, t('common.continue'));
    await pressControl(page, 'checkbox', t('common.platformNames.naver'));
    await pressControl(page, 'checkbox', t('common.platformNames.xiaohongshu'));
    await captureTranslation(page, 'onboarding-platforms');
    await pressButton(page, t('onboarding.platforms.action', {total: 2}));
    await captureTranslation(page, 'onboarding-limit');
    await pressButton(page, t('onboarding.limit.action'));

    for (const tab of ['plan', 'limits', 'stats', 'home'] as const) {
      await pressControl(page, 'tab', t(`common.tabs.${tab}`));
      await captureTranslation(page, `${tab}-empty`);
    }
    await pressControl(page, 'button', t('plan.home.emptyTitle'));
    await captureTranslation(page, 'plan-quick-check-in');
  });

  test(`${language}: setup steps`, async ({page, preview}) => {
    await preview.openApp({settings});
    await pressControl(page, 'tab', t('common.tabs.settings'));
    await pressControl(page, 'switch', t('strict.title'));
    await captureTranslation(page, 'strict-confirm');
    await pressButton(page, t('common.cancel'));

    await pressControl(page, 'button', t('protection.title'));
    await pressControl(page, 'switch', t('protection.masterSwitch'));
    await captureTranslation(page, 'protection-disclosure');
    await pressButton(page, t('protection.disclosure.decline'));
    await pressButton(page, t('common.back'));

    await pressControl(page, 'button', t('settings.profiles'));
    await pressButton(page, t('profiles.addTo', {platform: 'Instagram'}));
    await captureTranslation(page, 'sign-in');
  });

  test(`${language}: picker and session`, async ({page, preview}) => {
    await preview.openApp({data: createSampleData(NOW), settings});
    await captureTranslation(page, 'home');
    await pressControl(page, 'button', 'Instagram');
    await captureTranslation(page, 'picker-routine');
    await pressButton(page, t('common.close'));

    await pressControl(page, 'button', 'YouTube');
    await pressControl(page, 'radio', t('common.purposes.timedBrowse'));
    await captureTranslation(page, 'picker-timed-browse');
    await page
      .getByText(t('picker.unavailable'))
      .last()
      .scrollIntoViewIfNeeded();
    await captureTranslation(page, 'picker-unavailable');
    await pressControl(page, 'radio', t('common.purposes.search'));
    await page.getByLabel(t('picker.fields.search')).fill('linear algebra');
    await captureTranslation(page, 'picker-search');
    await pressButton(page, t('picker.start.search', {minutes: 10}));

    await preview.site.getByRole('link', {name: 'Related Short'}).click();
    await captureTranslation(page, 'session-blocked');
    await pressButton(page, t('common.back'));
    await preview.runControl('updateSettings', {network: 'offline'});
    await captureTranslation(page, 'session-offline');
    await preview.runControl('advanceTime', 600_000);
    await expectHeading(page, t('session.stop.title'));
    await captureTranslation(page, 'session-timer-ended');
  });

  test(`${language}: plan, limits and stats`, async ({page, preview}) => {
    await preview.openApp({data: createSampleData(NOW), settings});
    await pressControl(page, 'tab', t('common.tabs.plan'));
    await captureTranslation(page, 'plan-calendar');
    const checkIn = page.getByRole('button', {name: /Answer comments/});
    await checkIn.scrollIntoViewIfNeeded();
    await captureTranslation(page, 'plan-check-ins');
    await checkIn.click();
    await captureTranslation(page, 'plan-check-in-editor');
    await pressButton(page, t('common.close'));
    await pressControl(page, 'radio', t('plan.sections.drafts'));
    await pressButton(page, /Market day/);
    await captureTranslation(page, 'plan-draft-editor');
    await pressButton(page, t('common.close'));

    await pressControl(page, 'tab', t('common.tabs.limits'));
    await captureTranslation(page, 'limits');
    await pressControl(page, 'button', 'Wind down');
    await captureTranslation(page, 'limits-routine-editor');
    await pressButton(page, t('common.close'));
    await pressControl(page, 'button', 'YouTube');
    await captureTranslation(page, 'limits-editor');
    await pressButton(page, t('common.close'));

    await pressControl(page, 'tab', t('common.tabs.stats'));
    await captureTranslation(page, 'stats');
  });

  test(`${language}: settings, paywall and intercept`, async ({
    page,
    preview,
  }) => {
    await preview.openApp({
      data: {
        ...createSampleData(NOW),
        settings: buildSettings({protectionEnabled: true}),
        protectedApps: [INSTAGRAM, REDDIT],
        routines: [buildRoutine({protectedAppIds: [INSTAGRAM.packageName]})],
        backoffCounts: {date: TODAY, gracePeriod: 4, overLimitSession: 0},
      },
      settings: {...settings, accessibility: 'granted'},
    });
    await pressControl(page, 'tab', t('common.tabs.settings'));
    await captureTranslation(page, 'settings');
    for (const [name, title] of Object.entries({
      profiles: t('settings.profiles'),
      protection: t('protection.title'),
      theme: t('settings.theme'),
      rules: t('settings.blockRules'),
      language: t('settings.language.title'),
      backup: t('settings.backup'),
      about: t('settings.about'),
    })) {
      await pressControl(page, 'button', title);
      await captureTranslation(page, `settings-${name}`);
      await pressButton(page, t('common.back'));
    }
    await pressButton(page, t('settings.deleteAll.row'));
    await captureTranslation(page, 'settings-delete-all');
    await pressButton(page, t('common.cancel'));

    await pressControl(page, 'button', t('pro.name'));
    await captureTranslation(page, 'paywall');
    await page.getByText(t('pro.privacy'), {exact: true}).click();
    await captureTranslation(page, 'privacy-policy');

    await preview.runControl('launchNativeApp', REDDIT.packageName);
    await captureTranslation(page, 'intercept-backoff');
    await preview.runControl('launchNativeApp', INSTAGRAM.packageName);
    await captureTranslation(page, 'intercept-routine');
  });
}
