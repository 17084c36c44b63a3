import type {en} from '../en';
import type {Translation} from '../translation';

export const profiles: Translation<typeof en.profiles> = {
  title: '프로필',
  guest: '게스트',
  addTo: '{{platform}} 프로필 추가',
  optionsFor: '{{platform}}의 {{label}} 옵션',
  signedOut: '로그아웃됨',
  noProfile: '프로필을 추가해 로그인하세요.',
  noProfileNeeded: '프로필이 없어도 검색할 수 있어요.',
  privacy: {
    title: 'Errand는 비밀번호를 보지 않아요',
    message: '각 플랫폼의 페이지에서 직접 로그인해요.',
  },
  empty: {
    title: '아직 프로필이 없어요',
    message:
      '먼저 플랫폼을 추가해 주세요. 플랫폼마다 계정 10개까지 로그인할 수 있어요.',
    action: '플랫폼 추가',
  },
  lastUsed: {
    never: '아직 사용 안 함',
    now: '방금 사용',
    minutes_other: '{{count}}분 전 사용',
    hours_other: '{{count}}시간 전 사용',
    yesterday: '어제 사용',
    days_other: '{{count}}일 전 사용',
  },
  actions: {
    signIn: '로그인',
    rename: '이름 바꾸기',
    signOut: '로그아웃',
    delete: '삭제',
  },
  label: {
    field: '프로필 이름',
    first: '개인',
    numbered: '계정 {{number}}',
    renameTitle: '프로필 이름 바꾸기',
    required: '프로필 이름을 입력해 주세요.',
    duplicate: '같은 이름의 프로필이 이미 있어요.',
  },
  confirm: {
    signOut: {
      title: '‘{{label}}’에서\n로그아웃할까요?',
      message:
        '이 프로필의 {{platform}} 쿠키와 사이트 데이터를 휴대전화에서 지워요. 언제든 다시 로그인할 수 있어요.',
      done: '‘{{label}}’에서 로그아웃했어요',
    },
    delete: {
      title: '‘{{label}}’ 프로필을\n삭제할까요?',
      message:
        '로그아웃하고 이 휴대전화에서 삭제해요. {{platform}} 계정 자체에는 영향이 없어요.',
      done: '‘{{label}}’ 프로필을 삭제했어요',
    },
    noIsolation:
      '이 휴대전화는 로그인 정보를 한곳에 보관해서, Errand의 모든 플랫폼에서 로그아웃돼요.',
    failed:
      '‘{{label}}’ 데이터를 지우지 못해 그대로 뒀어요. 다시 시도해 주세요.',
  },
  limits: {
    noIsolation: {
      title: '플랫폼당 프로필은 하나예요',
      message:
        '이 휴대전화에서는 두 계정을 분리할 수 없어요. Android 시스템 WebView를 업데이트하면 해결될 수 있어요.',
    },
    maxCount: {
      title: '프로필이 가득 찼어요',
      message:
        '플랫폼마다 프로필은 {{max}}개까지예요. 하나를 삭제하면 추가할 수 있어요.',
    },
    manage: '프로필 관리',
  },
  signIn: {
    title: '로그인',
    newProfile: '새 프로필',
    heading: '{{platform}}에 로그인',
    explanation:
      '다른 계정과 구분할 이름을 정해 주세요.\n로그인은 이 휴대전화에서만 유지돼요.',
    done: '‘{{label}}’ 프로필이 준비됐어요',
    confirm: {
      title: '로그인을 마쳤나요?',
      message: '{{platform}} 로그인 페이지를 벗어나는 링크예요.',
      yes: '네, 로그인했어요',
      no: '아직이에요',
    },
  },
};
