import type {en} from '../en';
import type {Translation} from '../translation';

export const profiles: Translation<typeof en.profiles> = {
  title: '账号',
  guest: '访客',
  addTo: '添加 {{platform}} 账号',
  optionsFor: '{{platform}} 账号“{{label}}”的选项',
  signedOut: '已退出',
  noProfile: '还没有账号，添加后即可登录。',
  noProfileNeeded: '还没有账号，不登录也能搜索。',
  privacy: {
    title: 'Errand 看不到你的密码',
    message: '你在各平台自己的页面上登录。',
  },
  empty: {
    title: '还没有账号',
    message: '请先添加平台，每个平台最多可登录 10 个账号。',
    action: '添加平台',
  },
  lastUsed: {
    never: '尚未使用',
    now: '刚刚用过',
    minutes_other: '{{count}} 分钟前用过',
    hours_other: '{{count}} 小时前用过',
    yesterday: '昨天用过',
    days_other: '{{count}} 天前用过',
  },
  actions: {
    signIn: '登录',
    rename: '重命名',
    signOut: '退出登录',
    delete: '删除',
  },
  label: {
    field: '账号名称',
    first: '个人',
    numbered: '账号 {{number}}',
    renameTitle: '重命名账号',
    required: '请给这个账号起个名称。',
    duplicate: '已有同名的账号。',
  },
  confirm: {
    signOut: {
      title: '退出“{{label}}”？',
      message:
        '这会从手机上清除它的 {{platform}} Cookie 和网站数据。你可以随时重新登录。',
      done: '已退出“{{label}}”',
    },
    delete: {
      title: '删除“{{label}}”？',
      message:
        '这会退出登录并将它从手机上移除。你的 {{platform}} 账号本身不受影响。',
      done: '已删除“{{label}}”',
    },
    noIsolation:
      '这部手机把所有登录信息存在一起，因此 Errand 中的所有平台都会退出登录。',
    failed: '无法清除“{{label}}”，未做任何更改。请重试。',
  },
  limits: {
    noIsolation: {
      title: '每个平台限一个账号',
      message:
        '这部手机无法隔离两个账号。更新 Android System WebView 或许能解决。',
    },
    maxCount: {
      title: '账号已满',
      message: '每个平台最多 {{max}} 个账号，删除一个才能再添加。',
    },
    manage: '管理账号',
  },
  signIn: {
    title: '登录',
    newProfile: '新账号',
    heading: '登录 {{platform}}',
    explanation: '给这个账号起个名称，方便区分。\n登录状态只保存在这部手机上。',
    done: '“{{label}}”已就绪',
    confirm: {
      title: '登录完成了吗？',
      message: '该链接会离开 {{platform}} 的登录页面。',
      yes: '是的，已登录',
      no: '还没有',
    },
  },
};
