import type {en} from '../en';
import type {Translation} from '../translation';

export const pro: Translation<typeof en.pro> = {
  name: 'Errand Pro',
  stores: {ios: 'App Store', android: 'Google Play'},
  card: {
    free: {summary: '私信、发布、自定义规则', action: '了解 Pro'},
    unverified: {summary: '正在确认订阅', action: '详情'},
    active: {summary: '有效期至 {{date}}', action: '管理'},
    expired: {summary: '订阅已结束', action: '续订'},
  },
  headlines: {
    messages: '直达你的私信',
    notifications: '直达你的通知',
    post: '发布，不刷信息流',
    profile: '直达个人主页',
    customRules: '让诱惑通通消失',
    customTheme: '换上你的颜色',
    active: '你已拥有 Pro',
    expired: 'Pro 已到期',
    unverified: '马上就好',
  },
  summaries: {
    free: '搜索、限时浏览和保护功能始终免费。',
    active: '感谢你支持 Errand。',
    expired: '草稿都还在，规则和主题也为你保留着。',
    unverified: '无需再次购买。',
  },
  benefits: {
    inbox: {title: '私信和通知', detail: '打开就是收件箱'},
    publishing: {title: '发布和个人主页', detail: '不经过信息流，直接发布'},
    rules: {title: '自定义屏蔽规则', detail: '隐藏让你停不下来的内容'},
    theme: {title: '自定义主题', detail: '选你喜欢的颜色'},
  },
  price: '每月 <amount>{{price}}</amount>',
  priceLoading: '正在获取价格…',
  renewalTerms: '自动续订，直到你在 {{store}} 取消。',
  paidUntil: '已付费至 {{date}}',
  terms: '条款',
  privacy: '隐私',
  buy: '订阅 Pro',
  restore: '恢复购买',
  restoring: '恢复中…',
  checkAgain: '重新检查',
  manage: '管理订阅',
  unlocked: 'Pro 已解锁。',
  notices: {
    storeUnavailable: {
      title: '无法连接 {{store}}',
      message: '请检查网络和商店账号，然后重试。',
    },
    pending: {
      title: '等待批准',
      message: '{{store}} 完成扣款后，Pro 会自动解锁。',
    },
    failed: {
      title: '购买未成功',
      message: '请重试。如已扣款，请点按“恢复购买”。',
    },
    nothingToRestore: {
      title: '没有可恢复的购买',
      message: '请确认 {{store}} 登录的是购买 Pro 的账号。',
    },
    unverified: {
      title: '你的订阅不会丢失',
      message: 'Errand 暂时无法确认，会继续尝试。确认后 Pro 将自动解锁。',
    },
    refused: {
      title: '无法确认这笔购买',
      message: '请点按“恢复购买”重试，或向 {{store}} 申请退款。',
    },
    inactive: {
      title: '该订阅未生效',
      message: '请到 {{store}} 查看，并检查手机的日期和时间。',
    },
  },
};
