import type {en} from '../en';
import type {Translation} from '../translation';

export const home: Translation<typeof en.home> = {
  title: '想做点什么？',
  summary: {
    minutesToday: '今日分钟',
    minutesLeft: '还剩 {{minutes}} 分钟',
    platformCount_other: '共 {{count}} 个平台',
    blockedCount_other: '今天已屏蔽 {{count}} 次',
    nothingBlocked: '信息流已屏蔽',
  },
  yourPlatforms: '我的平台',
  edit: '编辑',
  editPlatforms: '编辑平台',
  ofLimit: '/ {{minutes}} 分钟',
  cardLabel:
    '{{platform}}，已用 {{used}} 分钟，限额 {{limit}} 分钟，{{status}}',
  status: {ready: '可使用', limitReached: '已达限额', routineActive: '免扰中'},
  addPlatform: '添加平台',
  empty: {title: '还没有平台', message: '添加常用的平台，打开时不再有信息流。'},
  checkInOffer: {
    title: '先到这里？',
    message: '选个时间再来看，Errand 会提醒你。',
    action: '安排下次查看',
  },
  platforms: {
    title: '平台',
    onHome: '已在首页',
    add: '添加平台',
    note: '移除平台后，它的限额、使用时长和账号都会保留。',
    moveUp: '上移 {{platform}}',
    remove: '移除 {{platform}}',
  },
};
