import {screen} from '@testing-library/react-native';
import {buildCheckIn, buildSettings} from '../../../test/builders';
import {
  createFakeServices,
  type FakeServices,
} from '../../../test/createFakeServices';
import {
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
  runAction,
} from '../../../test/renderApp';
import {renderSettingsRow} from '../../../test/renderSettingsRow';
import type {DeviceLocale} from '../../lib/services/system';

/** Has one check-in, at 18:30 today. */
function createServices(locale: Partial<DeviceLocale> = {}) {
  const services = createFakeServices({
    checkIns: [
      buildCheckIn({
        at: new Date(2027, 0, 11, 18, 30).toISOString(),
        note: null,
      }),
    ],
  });
  services.device.setLocale(locale);
  services.reminders.setPermissionStatus('granted');
  return services;
}

async function changeDeviceLocale(
  {appLifecycle, device}: FakeServices,
  locale: Partial<DeviceLocale>,
) {
  await runAction(() => appLifecycle.setForeground(false));
  device.setLocale(locale);
  await runAction(() => appLifecycle.setForeground(true));
}

describe('following the device', () => {
  test.each([
    ['ko-KR', '무엇을 할까요?'],
    ['zh-Hans-CN', '想做点什么？'],
    ['fr-FR', 'What do you need?'],
  ])('titles Home on a %s device', async (languageTag, expected) => {
    await renderApp(createServices({languageTags: [languageTag]}));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('applies a language that changed in the background', async () => {
    const services = await renderApp();

    await changeDeviceLocale(services, {languageTags: ['ko-KR']});

    expect(screen.getByText('무엇을 할까요?')).toBeOnTheScreen();
  });

  test('applies a clock format that changed in the background', async () => {
    const services = await renderApp(createServices({uses24HourClock: false}));

    await changeDeviceLocale(services, {uses24HourClock: true});

    expect(screen.getByText('Next check-in at 18:30')).toBeOnTheScreen();
  });

  test('translates the month of the calendar', async () => {
    await renderApp(createServices({languageTags: ['ko-KR']}));

    await pressControl('tab', '계획');

    expect(screen.getByRole('heading', {name: '2027년 1월'})).toBeOnTheScreen();
  });

  test('starts the calendar on the first weekday', async () => {
    await renderApp(
      createServices({languageTags: ['zh-Hans-CN'], firstWeekday: 1}),
    );

    await pressControl('tab', '计划');

    const weekdayNames = screen
      .getAllByText(/^[日一二三四五六]$/, {includeHiddenElements: true})
      .map(({props}) => props.children);
    expect(weekdayNames.join('')).toBe('一二三四五六日');
  });

  test.each([
    ['ko-KR', 'YouTube 웹에는 메시지 기능이 없어요.'],
    ['zh-Hans-CN', 'YouTube 网页版没有私信功能。'],
  ])(
    'translates an unavailable reason on a %s device',
    async (languageTag, expected) => {
      await renderApp(createServices({languageTags: [languageTag]}));

      await pressButton(/^YouTube/);

      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );
});

describe('the override in Settings', () => {
  test('is off by default', async () => {
    await renderSettingsRow(/^Language/);

    expect(screen.getByRole('radio', {name: /^Same as phone/})).toBeChecked();
  });

  test('translates the open screen', async () => {
    await renderSettingsRow(/^Language/);

    await pressControl('radio', '한국어');

    expect(screen.getByRole('heading', {name: '언어'})).toBeOnTheScreen();
  });

  test.each([
    ['text', '想做点什么？'],
    ['date', '1月11日星期一'],
  ])('translates the %s of a mounted screen', async (_, expected) => {
    await renderSettingsRow(/^Language/);

    await pressControl('radio', '简体中文');
    await pressButton('返回');
    await pressControl('tab', '首页');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('survives a restart', async () => {
    const services = await renderSettingsRow(/^Language/);
    await pressControl('radio', '한국어');

    await relaunchApp(services);

    expect(screen.getByText('무엇을 할까요?')).toBeOnTheScreen();
  });

  test('returns to the device language', async () => {
    await renderApp(
      createFakeServices({settings: buildSettings({language: 'zh'})}),
    );
    await pressControl('tab', '设置');
    await pressButton(/^语言/);

    await pressControl('radio', /^跟随系统/);

    expect(screen.getByRole('heading', {name: 'Language'})).toBeOnTheScreen();
  });

  test('translates a scheduled reminder', async () => {
    const {reminders} = await renderSettingsRow(/^Language/, createServices());

    await pressControl('radio', '한국어');

    expect(reminders.state.scheduled.map(({text}) => text)).toEqual([
      {title: '확인할 시간이에요', body: '지금 보기로 했어요.'},
    ]);
  });

  test('translates the notification channel', async () => {
    const {reminders} = await renderSettingsRow(/^Language/, createServices());

    await pressControl('radio', '简体中文');

    expect(reminders.channelName).toBe('定时查看提醒');
  });
});
