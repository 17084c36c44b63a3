import type {en} from '../en';
import type {Translation} from '../translation';

export const home: Translation<typeof en.home> = {
  title: '무엇을 할까요?',
  summary: {
    minutesToday: '분 사용',
    minutesLeft: '{{minutes}}분 남음',
    platformCount_other: '오늘, 플랫폼 {{count}}개 기준',
    blockedCount_other: '오늘 피드 {{count}}번 차단',
    nothingBlocked: '피드 차단 중',
  },
  yourPlatforms: '내 플랫폼',
  edit: '편집',
  editPlatforms: '플랫폼 편집',
  ofLimit: '/ {{minutes}}분',
  cardLabel: '{{platform}}, {{limit}}분 중 {{used}}분 사용, {{status}}',
  status: {
    ready: '사용 가능',
    limitReached: '한도 도달',
    routineActive: '루틴 진행 중',
  },
  addPlatform: '플랫폼 추가',
  empty: {
    title: '아직 플랫폼이 없어요',
    message: '자주 쓰는 플랫폼을 추가하고\n피드 없이 열어 보세요.',
  },
  checkInOffer: {
    title: '볼일은 마쳤나요?',
    message: '다시 볼 시간을 정하면 Errand가 알려 드려요.',
    action: '확인 일정 잡기',
  },
  platforms: {
    title: '플랫폼',
    onHome: '홈에 표시 중',
    add: '플랫폼 추가',
    note: '플랫폼을 빼도 한도, 사용 시간, 프로필은 남아 있어요.',
    moveUp: '{{platform}} 위로 이동',
    remove: '{{platform}} 빼기',
  },
};
