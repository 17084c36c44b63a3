import type {en} from '../en';
import type {Translation} from '../translation';

export const launch: Translation<typeof en.launch> = {
  unreadable: {
    title: '无法打开你的数据',
    message: '没有任何内容被删除。请确认手机还有存储空间，然后重试。',
  },
  newerVersion: {
    title: '请更新 Errand',
    message: '你的数据由更新的版本保存。数据完好，更新后即可打开。',
  },
  renderError: {
    title: '出了点问题',
    message: 'Errand 遇到了错误。已保存的数据不受影响。',
  },
  restart: '重新启动',
  damaged: {
    title: '部分数据无法读取',
    message:
      'Errand 已将损坏的部分另行保存，并载入了其余内容。请检查：{{names}}。',
    confirm: '知道了',
  },
  unsaved: {
    title: '无法保存修改',
    message:
      '只要 Errand 还开着，修改就不会丢失。请清理一些手机存储空间后重试。',
    later: '暂不',
  },
  collections: {
    backoffCounts: '今天的等待时间',
    checkIns: '定时查看',
    customRules: '自定义屏蔽规则',
    drafts: '草稿',
    entitlement: 'Pro 状态',
    guestContainers: '访客浏览',
    pendingChanges: '待生效的更改',
    pins: '置顶的创作者',
    platforms: '平台与限额',
    profiles: '账号',
    protectedApps: '受保护的应用',
    routines: '免扰时段',
    sessionCheckpoint: '上次访问',
    sessions: '访问记录',
    settings: '设置',
    usage: '使用时长',
  },
};
