import type {en} from '../en';
import type {Translation} from '../translation';

export const onboarding: Translation<typeof en.onboarding> = {
  progress: '{{total}}단계 중 {{step}}단계',
  welcome: {
    title: '볼일만 보고,\n피드는 건너뛰세요',
    message:
      'Errand는 숏폼과 무한 피드 없이, 하려던 일로 바로 SNS를 열어 줘요.',
    action: '시작하기',
    examples: {
      messages: '친구에게 답장하기',
      search: '그 레시피 찾기',
      following: '좋아하는 채널 보기',
    },
  },
  purposes: {
    title: '언제나 목적부터\n정하고 시작해요',
    message: '할 일만 정하세요.\n나머지는 Errand가 치워 둘게요.',
    choose: {
      title: '목적을 골라요',
      message: '검색하거나, 팔로우한 사람의 소식을 보거나, 몇 분만 둘러보세요.',
    },
    block: {
      title: '바로 그곳으로 가요',
      message:
        '릴스, 쇼츠, 추천 피드는 차단돼요. 긴 영상은 그대로 볼 수 있어요.',
    },
    finish: {
      title: '제때 나와요',
      message: '머무는 동안 타이머가 돌아가고, 끝나면 알려 드려요.',
    },
  },
  platforms: {
    title: '어디에 시간을\n많이 쓰나요?',
    message: '나중에 바꿀 수 있어요.',
    action: '{{total}}개 선택하고 계속',
    noneChosen: '하나 이상 골라 주세요',
  },
  limit: {
    title: '하루에 얼마면\n충분할까요?',
    message:
      '플랫폼마다 이 한도가 적용돼요. 다 써도 2분 동안 들러 검색할 수 있어요.',
    privacyTitle: '휴대전화에만 저장돼요',
    privacyMessage:
      '가입은 필요 없어요. 사용 시간과 로그인 정보는 업로드되지 않아요.',
    action: 'Errand 시작하기',
  },
};
