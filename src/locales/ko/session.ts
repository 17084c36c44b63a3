import type {en} from '../en';
import type {Translation} from '../translation';

export const session: Translation<typeof en.session> = {
  end: '종료',
  endSession: '세션 종료',
  previousPage: '이전 페이지',
  timeLeft: '{{time}} 남음',
  loading: '{{platform}} 여는 중…',
  continueSignedOut: '로그인 없이 계속',
  stayHere: '여기 머물기',
  offlineWithTimer:
    'Wi-Fi나 모바일 데이터를 확인해 주세요.\n타이머는 계속 가고 있어요.',
  stillOffline: '아직 오프라인이에요. 연결되면 페이지가 바로 돌아와요.',
  extendByMinutes_other: '{{count}}분 연장',
  extendBySeconds_other: '{{count}}초 연장',
  extendByMinutesAndSeconds: '{{minutes}}분 {{seconds}}초 연장',
  quotedQuery: '‘{{query}}’',
  reminders: {
    query: '이걸 찾으러 왔어요.\n<query/>',
    search: '찾아볼 게 있어서 왔어요.',
    timedBrowse: '잠깐 둘러보러 왔어요.',
    following: '내가 고른 계정을 보러 왔어요.',
    messages: '메시지를 보러 왔어요.',
    notifications: '알림을 보러 왔어요.',
    post: '게시물을 올리러 왔어요.',
    profile: '내 페이지를 보러 왔어요.',
  },
  notices: {
    shortVideo: {
      title: '숏폼을 차단했어요',
      message: 'Errand에서는 숏폼이 열리지 않아요.',
    },
    feed: {
      title: '무한 피드를 차단했어요',
      message: 'Errand에서는 무한 피드가 열리지 않아요.',
    },
    customRule: {
      title: '내 규칙으로 차단했어요',
      message: '내 차단 규칙에 해당하는 페이지예요.',
    },
    messagesOnly: {
      title: '지금은 메시지만 돼요',
      message:
        '읽고 답장할 수 있어요.\n{{platform}}의 나머지는 나중에 다시 열려요.',
    },
    offline: {
      title: '인터넷 연결이 없어요',
      message: 'Wi-Fi나 모바일 데이터를 확인한 뒤\n다시 시도해 주세요.',
    },
    unavailable: {
      title: '지금은 열 수 없어요',
      message:
        '{{platform}}에서 다른 페이지로 보냈어요.\n잠시 뒤 다시 시도해 주세요.',
    },
    signInRefused: {
      title: '로그인이 거부됐어요',
      message:
        'Google 등 일부 서비스는 앱 안에서 로그인할 수 없어요. 돌아가서 다른 방법을 쓰거나 {{platform}}에 로그인하지 않고 이용해 보세요.',
    },
    loadError: {
      title: '페이지를 열지 못했어요',
      message:
        '{{platform}}에서 응답이 없어요.\n연결을 확인하고 다시 시도해 주세요.',
    },
    rendererCrash: {
      title: '페이지가 멈췄어요',
      message: '메모리가 부족한 것 같아요.\n다시 시도하면 새로 불러와요.',
    },
  },
  externalLink: {
    title: '브라우저에서 열까요?',
    message:
      '{{host}} 사이트로 가는 링크예요. 그곳에서는 Errand가 피드를 차단할 수 없어요.',
    confirm: '브라우저에서 열기',
    failed: '이 링크를 열 수 있는 앱이 없어요.',
  },
  platformLink: {
    title: '{{platform}}에서 열까요?',
    message: '이 페이지는 닫히고, 링크는 {{platform}} 한도 안에서 열려요.',
    confirm: '{{platform}} 열기',
  },
  stop: {
    title: '시간이 다 됐어요',
    planned_other: '계획한 {{count}}분이 지났어요.',
    finished: '이번 세션의 시간을 다 썼어요.',
    dailyLimit: '오늘 {{platform}} 시간은 여기까지예요.',
    routineTitle: '‘{{name}}’ 루틴이\n시작됐어요',
    routine: '이 루틴 동안 {{platform}} 이용을 쉬어요.',
    routineUntil: '{{platform}} 이용은 {{time}}부터 다시 가능해요.',
    minutesUsed: '사용(분)',
    blocked: '차단',
    minutesLeft: '오늘 잔여(분)',
  },
};
