import type {en} from '../en';
import type {Translation} from '../translation';

export const stats: Translation<typeof en.stats> = {
  title: '统计',
  dailyAverage_other: '近 {{count}} 天日均',
  showWeek: '查看整周',
  chart: '近 7 天每日使用分钟数',
  underOneMinute: '不到 1 分钟',
  change: {less: '减少 {{percent}}%', more: '增加 {{percent}}%', same: '持平'},
  comparison: '前一周：每天 {{duration}}',
  noComparison: '还没有前一周的数据可对比',
  blocked: '屏蔽次数',
  intercepts_other: '应用停顿',
  byPlatform: '按平台',
  byPurpose: '按目的',
  removedApp: '已移除的应用',
  noTimeOnDay: '这天没有使用',
  noTimeInWeek: '近 7 天没有使用',
  historyFailure: {
    title: '无法加载访问记录',
    message: '其余统计数据都是最新的。',
  },
  empty: {
    title: '你的一周从这里开始',
    message: '访问一次后，这里会显示使用时长和屏蔽次数。',
    action: '选择平台',
  },
};
