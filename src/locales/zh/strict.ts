import type {en} from '../en';
import type {Translation} from '../translation';

export const strict: Translation<typeof en.strict> = {
  title: '严格模式',
  subtitle: '放宽需等 24 小时',
  confirm: {
    title: '开启严格模式？',
    message:
      '收紧规则仍会立即生效。放宽则需等待 24 小时，包括提高限额、缩减时段或自定义规则，以及移除受保护的应用。\n\n关闭严格模式同样需要 24 小时，开启期间也无法导入备份。',
    action: '开启',
  },
  deferred: '严格模式已开启。{{time}} 起，放宽的部分才会生效。',
  pendingCancelled: '已保存。待生效的更改已取消。',
  cancelChange: '取消对“{{name}}”的更改',
  pending: {
    removed: '{{time}} 移除',
    turnsOff: '{{time}} 关闭',
    limitRises: '{{time}} 提高到 {{limit}}',
    patternChanges: '{{time}} 改为 {{pattern}}',
    routineChanges: '{{time}} 修改全部生效',
  },
};
