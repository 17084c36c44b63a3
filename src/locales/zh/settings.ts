import {en} from '../en';
import type {Translation} from '../translation';

export const settings: Translation<typeof en.settings> = {
  title: '设置',
  profiles: '账号',
  profileCount_other: '这部手机上有 {{count}} 个',
  noProfiles: '登录你的账号',
  theme: '主题',
  blockRules: '自定义屏蔽规则',
  backup: '备份',
  about: '关于',
  language: {
    title: '语言',
    system: '跟随系统',
    note: '各平台的网站使用它们自己的语言设置。',
    names: en.settings.language.names,
  },
  deleteAll: {
    row: '删除所有数据',
    title: '删除所有数据？',
    message:
      '这会退出所有账号，并清除这部手机上的限额、时段、草稿、提醒和记录，且无法撤销。Pro 订阅会继续，直到你在商店取消。',
    confirm: '全部删除',
    failed: '未删除任何内容。请清理一些存储空间后重试。',
  },
};
