import type {en} from '../en';
import type {Translation} from '../translation';

export const protection: Translation<typeof en.protection> = {
  title: '应用保护',
  notNow: '暂不',
  masterSwitch: '开启应用保护',
  masterSwitchHint: '打开前先停一下',
  permission: '权限',
  granted: '已授权',
  notGranted: '未授权',
  keepOff: '保持关闭',
  syncFailed: '无法更新应用保护。请重新打开 Errand 再试。',
  summary: {
    off: '已关闭',
    awaitingPermission: '需要权限',
    revoked: '已停止：缺少权限',
    disconnected: '已被 Android 停止',
    on_other: '正在保护 {{count}} 个应用',
  },
  warning: {
    missingTitle: '保护未开启',
    missingMessage: '缺少 Android 的无障碍权限。',
    stoppedTitle: '应用保护已停止',
    stoppedMessage: '现在应用会直接打开，没有停顿。',
    disconnectedMessage: '请在无障碍设置中关闭 Errand，再重新开启。',
    fix: '去解决',
  },
  apps: {
    title: '受保护的应用',
    choose: '选择应用',
    emptyTitle: '还没有选择应用',
    emptyMessage: 'Errand 只对你选的应用生效',
    sharedLimit: '共用 {{name}} 限额',
    ownLimit: '每天 {{duration}}',
  },
  privacy: {
    title: 'Errand 能看到什么',
    appName: '刚打开的应用的名称',
    screen: '看不到屏幕和输入内容',
    notifications: '看不到你的通知',
  },
  disclosure: {
    title: 'Errand 需要使用\n无障碍服务',
    purpose:
      'Errand 只用它来发现你选择的应用被打开（即使 Errand 已关闭），并先让你停一下。',
    data: '应用名称只在这部手机上与你的列表比对，绝不发送或共享，其他应用的名称也绝不保存。',
    steps:
      '接下来，请在 Android 的无障碍设置中找到 Errand 并开启。你可以随时关闭。',
    accept: '同意并继续',
    decline: '不同意',
  },
  help: {
    title: '没有生效？',
    hint: '有些手机还需要一项设置',
    openAppInfo: '打开应用信息',
    restricted: {
      title: 'Android 提示“受限制的设置”',
      message:
        '打开 Errand 的应用信息，点按三点菜单，选择“允许受限制的设置”，然后重试。',
    },
    background: {
      title: '应用直接打开，没有停顿',
      message:
        '小米等部分手机会阻止 Errand 弹出。请在 Errand 的应用信息中允许“后台弹出界面”，并取消省电限制。',
    },
    advanced: {
      title: '权限自动关闭',
      message:
        '强行停止 Errand 或使用 Android 的高级保护可能会收回权限。Errand 内的限额仍然有效。',
    },
  },
  picker: {
    search: '搜索应用',
    loading: '正在加载应用',
    notInstalled: '已不在这部手机上',
    noMatches: '没有这个名称的应用。',
    failedTitle: '无法列出应用',
    failedMessage: '受保护的应用没有变化。请重试。',
    save: '保存（已选 {{count}} 个）',
  },
  limit: {
    message: '每次继续使用“{{name}}”，最多会从这个限额中扣除 5 分钟。',
    save: '保存限额',
  },
  intercept: {
    title: '打开“{{name}}”\n想做什么？',
    routineTitle: '“{{name}}”已暂停',
    limitTitle: '今天就到这里',
    summary_ordinal_other: '今天第 {{count}} 次 · 还剩 {{duration}}',
    openWithPurpose: '带着目的打开',
  },
  grace: {
    continue: '继续使用 {{duration}}',
    continueDelayed: '继续使用 {{duration}}（{{seconds}} 秒后）',
    secondsShort: '{{seconds}} 秒',
    routineActive: '“{{routine}}”进行中。{{time}} 可再次打开“{{name}}”。',
    limitReached: '已达每日限额。{{time}} 可再次打开“{{name}}”。',
    alwaysPaused: '按你的免扰时段，“{{name}}”整周都会暂停。',
    launchFailed:
      '“{{name}}”没能打开，请确认它还在这部手机上。本次未扣除时间。',
  },
  draft: {
    title: '文案已复制',
    message:
      '“{{name}}”受保护，打开它会算作“继续使用”，并从今天的限额中扣除时间。',
  },
};
