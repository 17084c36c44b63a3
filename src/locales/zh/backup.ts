import type {en} from '../en';
import type {Translation} from '../translation';

export const backup: Translation<typeof en.backup> = {
  title: '备份',
  contents: '文件包含的内容',
  privacy: {
    title: '登录信息只留在这部手机上',
    message: '文件不含账号、Cookie 或 Pro 状态。拿到文件的人都能看到你的草稿。',
  },
  export: '导出备份',
  import: '导入备份',
  exported: '备份已导出。',
  imported: '备份已导入。',
  strictMode: {
    title: '严格模式下无法导入',
    message: '备份可能会放宽你的限额。你仍然可以导出。',
  },
  sections: {
    platforms: '平台与限额',
    protectedApps: '受保护的应用',
    routines: '免扰时段',
    customRules: '自定义屏蔽规则',
    pins: '置顶的创作者',
    drafts: '草稿',
    checkIns: '定时查看',
    usage: '使用记录天数',
  },
  review: {
    title: '导入这份备份？',
    exportedAt: '导出于 {{date}}',
    effects: {
      title: '不会删除任何内容',
      message:
        '两边都有的限额、时段和规则以备份为准。你的定时查看和较新的草稿会保留，使用时长不会减少。',
    },
    skipped_other: '{{count}} 条规则或置顶无效，将被跳过',
    confirm: '导入',
  },
  errors: {
    importTitle: '未导入任何内容',
    exportTitle: '无法导出备份',
    dismiss: '知道了',
    exportFailed: '请清理一些手机存储空间后重试。',
    unsaved: '备份未能保存。请清理一些手机存储空间后重试。',
    unreadable: '无法打开该文件。请先把它保存到这部手机，再重新选择。',
    tooLarge: '该文件超过 {{maxMegabytes}} MB，不是 Errand 的备份。',
    empty: '该文件是空的。请重新导出备份。',
    notBackup:
      '该文件不是 Errand 的备份。请选择 Errand 导出的 .json 文件，并保持原有的 UTF-8 编码。',
    newerVersion:
      '这份备份来自更新版本的 Errand。请先更新 Errand，再重新导入。',
    malformed: '备份不完整或已损坏。请重新导出。',
    missingSection: '备份已损坏：缺少“{{section}}”。请重新导出。',
    invalidRecord:
      '备份已损坏：“{{section}}”的第 {{recordNumber}} 条无效（{{path}}）。请重新导出。',
    duplicateRecord:
      '备份已损坏：“{{section}}”的第 {{recordNumber}} 条重复。请重新导出。',
    tooManyInFile:
      '备份中的“{{section}}”比 {{maxCount}} 条的上限多出 {{excessCount}} 条。请重新导出。',
    tooManyAfterMerge:
      '导入后，“{{section}}”会超过 {{maxCount}} 条的上限。请先在这部手机上删除 {{excessCount}} 条，再重新导入。',
  },
};
