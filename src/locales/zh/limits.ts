import type {en} from '../en';
import type {Translation} from '../translation';

export const limits: Translation<typeof en.limits> = {
  title: '限额与时段',
  dailyLimits: '每日限额',
  sessionSummary: '每次 {{duration}}',
  addPlatform: '添加平台',
  addPlatformHint: '每个平台都有自己的每日限额',
  sessionLength: '单次时长',
  sessionLengthHint: '搜索等目的每次可用的时间。限时浏览会每次单独询问。',
  save: '保存限额',
};
