import type {en} from '../en';
import type {Translation} from '../translation';
import {common} from './common';

export const routines: Translation<typeof en.routines> = {
  title: '免扰时段',
  create: '新建时段',
  edit: '编辑时段',
  tooMany: '最多 {{max}} 个时段，删除一个才能再添加。',
  activeNow: '进行中',
  timeRange: '{{start}}–{{end}}',
  timeRangeNextDay: '{{start}}–次日 {{end}}',
  moreTargets: '+{{total}}',
  noTargets: '没有暂停对象',
  kind: '时段类型',
  kinds: {
    focus: {
      label: '专注',
      description: '期间只能打开私信。',
      templateName: '深度工作',
      templateSummary: '周一至周五\n{{timeRange}}',
    },
    sleep: {
      label: '睡眠',
      description: '全部暂停，私信也不例外。',
      templateName: '安心入睡',
      templateSummary: '每晚\n{{timeRange}}',
    },
  },
  empty: {
    title: '留些时间给自己',
    message: '免扰时段会定时暂停你的平台。先选一个，以后再调整。',
    addTemplate: '添加“{{name}}”：{{summary}}',
  },
  name: '名称',
  from: '开始',
  until: '结束',
  untilNextDay: '结束（次日）',
  weekdays: '开始日',
  targets: '暂停对象',
  protectedApps: '受保护的应用',
  appName: '{{name}} 应用',
  selectAll: '全选',
  clearAll: '全不选',
  save: '保存时段',
  delete: {
    action: '删除时段',
    title: '删除“{{name}}”？',
    message: '如果以后还想用，可以先把它关闭。',
  },
  errors: {
    required: '请给这个时段起个名称。',
    tooLong: common.tooLong,
    sameTime: '结束时间不能与开始时间相同。',
    noWeekday: '请至少选择一天。',
    noTarget: '请至少选择一个平台或应用。',
  },
};
