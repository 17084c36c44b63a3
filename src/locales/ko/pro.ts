import type {en} from '../en';
import type {Translation} from '../translation';

export const pro: Translation<typeof en.pro> = {
  name: 'Errand Pro',
  stores: {ios: 'App Store', android: 'Google Play'},
  card: {
    free: {summary: '메시지, 게시, 맞춤 규칙', action: 'Pro 보기'},
    unverified: {summary: '구독 확인 중', action: '자세히'},
    active: {summary: '{{date}}까지 이용', action: '관리'},
    expired: {summary: '구독이 끝났어요', action: '다시 구독'},
  },
  headlines: {
    messages: '메시지로 바로 가요',
    notifications: '알림으로 바로 가요',
    post: '피드 없이 게시해요',
    profile: '내 페이지로 곧장',
    customRules: '끌리는 건 숨겨요',
    customTheme: '내 색으로 꾸며요',
    active: 'Pro 이용 중이에요',
    expired: 'Pro가 끝났어요',
    unverified: '거의 다 됐어요',
  },
  summaries: {
    free: '검색, 잠깐 둘러보기, 보호는 늘 무료예요.',
    active: 'Errand를 응원해 주셔서 고마워요.',
    expired: '초안은 그대로 있고, 규칙과 테마도 보관 중이에요.',
    unverified: '다시 구매하지 않아도 돼요.',
  },
  benefits: {
    inbox: {title: '메시지와 알림', detail: '받은 소식으로 바로 가요'},
    publishing: {
      title: '게시와 내 페이지',
      detail: '피드를 거치지 않고 올려요',
    },
    rules: {title: '맞춤 차단 규칙', detail: '자꾸 끌리는 것을 숨겨요'},
    theme: {title: '맞춤 테마', detail: '원하는 색을 골라요'},
  },
  price: '월 <amount>{{price}}</amount>',
  priceLoading: '가격을 불러오는 중…',
  renewalTerms: '{{store}}에서 해지할 때까지 자동 갱신돼요.',
  paidUntil: '{{date}}까지 결제됨',
  terms: '이용약관',
  privacy: '개인정보',
  buy: 'Pro 구독하기',
  restore: '복원',
  restoring: '복원 중…',
  checkAgain: '다시 확인',
  manage: '구독 관리',
  unlocked: '이제 Pro를 쓸 수 있어요.',
  notices: {
    storeUnavailable: {
      title: '{{store}}에 연결할 수 없어요',
      message: '인터넷 연결과 스토어 계정을 확인한 뒤 다시 시도해 주세요.',
    },
    pending: {
      title: '승인을 기다리고 있어요',
      message: '{{store}}에서 결제가 끝나면 Pro가 자동으로 열려요.',
    },
    failed: {
      title: '구매가 완료되지 않았어요',
      message: '다시 시도해 주세요. 결제가 됐다면 ‘복원’을 눌러 주세요.',
    },
    nothingToRestore: {
      title: '복원할 구매가 없어요',
      message: 'Pro를 구매한 계정으로 {{store}}에 로그인했는지 확인해 주세요.',
    },
    unverified: {
      title: '구독은 안전해요',
      message:
        '지금은 확인할 수 없어 계속 시도하고 있어요. 확인되면 Pro가 자동으로 열려요.',
    },
    refused: {
      title: '구매를 확인하지 못했어요',
      message:
        '‘복원’을 눌러 다시 시도하거나 {{store}}에 환불을 요청해 주세요.',
    },
    inactive: {
      title: '이용 중인 구독이 아니에요',
      message: '{{store}}의 구독 상태와 휴대전화의 날짜, 시간을 확인해 주세요.',
    },
  },
};
