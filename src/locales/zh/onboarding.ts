import type {en} from '../en';
import type {Translation} from '../translation';

export const onboarding: Translation<typeof en.onboarding> = {
  progress: '第 {{step}} 步，共 {{total}} 步',
  welcome: {
    title: '办完事就走，\n不刷信息流。',
    message:
      'Errand 带你直达社交平台上要做的事，没有短视频，也没有无尽信息流。',
    action: '开始',
    examples: {
      messages: '回复朋友',
      search: '找那份菜谱',
      following: '只看一位创作者',
    },
  },
  purposes: {
    title: '每次打开，\n都从目的开始',
    message: '你决定做什么，Errand 挡住其余的。',
    choose: {
      title: '选个目的',
      message: '搜索、看看关注的人，或者只逛几分钟。',
    },
    block: {
      title: '一步直达',
      message: 'Reels、Shorts 和推荐信息流都会被屏蔽，长视频照常播放。',
    },
    finish: {
      title: '按时离开',
      message: '使用时会为你计时，时间到了就提醒你。',
    },
  },
  platforms: {
    title: '时间都花在哪儿？',
    message: '以后可以随时更改。',
    action: '已选 {{total}} 个，继续',
    noneChosen: '请至少选择一个',
  },
  limit: {
    title: '每天多久才够？',
    message: '每个平台都使用这个限额。用完后，仍可进去搜索 2 分钟。',
    privacyTitle: '只保存在你的手机上',
    privacyMessage: '无需注册。使用时长和登录信息绝不上传。',
    action: '开始使用 Errand',
  },
};
