import type {en} from '../en';
import type {Translation} from '../translation';

export const strict: Translation<typeof en.strict> = {
  title: '엄격 모드',
  subtitle: '규칙을 풀려면 24시간이 걸려요',
  confirm: {
    title: '엄격 모드를 켤까요?',
    message:
      '규칙을 강화하면 바로 적용돼요. 한도 늘리기, 루틴이나 맞춤 규칙 줄이기, 보호 중인 앱 빼기처럼 규칙을 풀 때는 24시간이 걸려요.\n\n엄격 모드를 끄는 데도 24시간이 걸리고, 켜져 있는 동안에는 백업을 가져올 수 없어요.',
    action: '켜기',
  },
  deferred: '엄격 모드라 규칙을 푸는 변경은 {{time}}에 적용돼요.',
  pendingCancelled: '저장했어요. 대기 중이던 변경은 취소됐어요.',
  cancelChange: '{{name}} 변경 취소',
  pending: {
    removed: '{{time}}에 삭제돼요',
    turnsOff: '{{time}}에 꺼져요',
    limitRises: '{{time}}에 {{limit}}까지 늘어나요',
    patternChanges: '{{time}}에 {{pattern}} 규칙으로 바뀌어요',
    routineChanges: '{{time}}에 수정 내용이 모두 적용돼요',
  },
};
