import type {en} from '../en';
import type {Translation} from '../translation';

export const session: Translation<typeof en.session> = {
  end: '结束',
  endSession: '结束访问',
  previousPage: '上一页',
  timeLeft: '还剩 {{time}}',
  loading: '正在打开 {{platform}}…',
  continueSignedOut: '不登录，继续',
  stayHere: '留在这里',
  offlineWithTimer: '请检查 Wi-Fi 或移动数据。\n计时仍在继续。',
  stillOffline: '仍未联网。连上后页面会立即恢复。',
  extendByMinutes_other: '延长 {{count}} 分钟',
  extendBySeconds_other: '延长 {{count}} 秒',
  extendByMinutesAndSeconds: '延长 {{minutes}} 分 {{seconds}} 秒',
  quotedQuery: '“{{query}}”',
  reminders: {
    query: '你这次要找的是\n<query/>',
    search: '你是来查东西的。',
    timedBrowse: '你是来逛一小会儿的。',
    following: '你是来看关注的人的。',
    messages: '你是来看私信的。',
    notifications: '你是来看通知的。',
    post: '你是来发布内容的。',
    profile: '你是来看个人主页的。',
  },
  notices: {
    shortVideo: {title: '已屏蔽：短视频', message: 'Errand 不会打开短视频。'},
    feed: {title: '已屏蔽：无尽信息流', message: 'Errand 不会打开无尽信息流。'},
    customRule: {
      title: '已按你的规则屏蔽',
      message: '你的一条屏蔽规则包含该页面。',
    },
    messagesOnly: {
      title: '现在只能用私信',
      message: '你可以查看和回复。{{platform}} 的其他内容稍后恢复。',
    },
    offline: {
      title: '没有网络连接',
      message: '请检查 Wi-Fi 或移动数据，然后重试。',
    },
    unavailable: {
      title: '此页面暂时不可用',
      message: '{{platform}} 跳转到了别的页面。请稍后重试。',
    },
    signInRefused: {
      title: '登录被拒绝',
      message:
        'Google 等服务不允许在应用内登录。请返回换一种方式，或不登录直接使用 {{platform}}。',
    },
    loadError: {
      title: '无法加载此页面',
      message: '{{platform}} 没有响应。请检查网络后重试。',
    },
    rendererCrash: {
      title: '页面已停止运行',
      message: '手机内存可能不足。重试即可重新加载。',
    },
  },
  externalLink: {
    title: '在浏览器中打开？',
    message: '此链接通向 {{host}}。Errand 无法屏蔽那里的信息流。',
    confirm: '在浏览器中打开',
    failed: '这部手机上没有能打开该链接的应用。',
  },
  platformLink: {
    title: '切换到 {{platform}}？',
    message: '此页面将关闭，链接会按你的 {{platform}} 限额打开。',
    confirm: '前往 {{platform}}',
  },
  stop: {
    title: '时间到',
    planned_other: '你计划的 {{count}} 分钟用完了。',
    finished: '本次访问的时间用完了。',
    dailyLimit: '今天的 {{platform}} 时间用完了。',
    routineTitle: '“{{name}}”开始了',
    routine: '这个时段会暂停 {{platform}}。',
    routineUntil: '{{time}} 可再次打开 {{platform}}。',
    minutesUsed: '已用分钟',
    blocked: '屏蔽次数',
    minutesLeft: '今日剩余分钟',
  },
};
