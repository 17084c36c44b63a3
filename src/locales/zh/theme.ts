import type {en} from '../en';
import type {Translation} from '../translation';

export const theme: Translation<typeof en.theme> = {
  title: '主题',
  modes: {system: '跟随系统', light: '浅色', dark: '深色', custom: '自定义'},
  systemDetail: '与手机设置一致',
  customDetail: '选你喜欢的颜色',
  customLocked: 'Pro 功能，可先在这里试试',
  customKept: '已保留，续订 Pro 后恢复',
  previewLabel: '主题预览',
  accentColor: '强调色',
  base: '底色',
  bases: {light: '浅色底', dark: '深色底'},
  unlock: '订阅 Pro 后使用',
  accents: {
    teal: '青绿',
    sky: '天蓝',
    blue: '蓝色',
    violet: '紫色',
    orchid: '兰紫',
    rose: '玫红',
    orange: '橙色',
    gold: '金色',
    green: '绿色',
    slate: '岩灰',
  },
  sample: {headline: '想做点什么？', detail: '一次只做一件事', action: '开始'},
};
