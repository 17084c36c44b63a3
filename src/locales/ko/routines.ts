import type {en} from '../en';
import type {Translation} from '../translation';
import {common} from './common';

export const routines: Translation<typeof en.routines> = {
  title: '루틴',
  create: '새 루틴',
  edit: '루틴 편집',
  tooMany: '루틴은 {{max}}개까지예요. 하나를 삭제하면 추가할 수 있어요.',
  activeNow: '진행 중',
  timeRange: '{{start}}~{{end}}',
  timeRangeNextDay: '{{start}}~익일 {{end}}',
  moreTargets: '+{{total}}',
  noTargets: '쉬는 대상 없음',
  kind: '루틴 종류',
  kinds: {
    focus: {
      label: '집중',
      description: '진행 중에는 메시지만 열 수 있어요.',
      templateName: '몰입 시간',
      templateSummary: '평일\n{{timeRange}}',
    },
    sleep: {
      label: '수면',
      description: '메시지까지 모두 쉬어요.',
      templateName: '하루 마무리',
      templateSummary: '매일 밤\n{{timeRange}}',
    },
  },
  empty: {
    title: '나만의 시간을 지켜요',
    message:
      '루틴은 정해 둔 시간에 플랫폼을 쉬게 해요.\n하나 골라 시작하고 나중에 조정해 보세요.',
    addTemplate: '{{name}} 추가: {{summary}}',
  },
  name: '이름',
  from: '시작',
  until: '종료',
  untilNextDay: '종료(다음 날)',
  weekdays: '시작 요일',
  targets: '쉬는 대상',
  protectedApps: '보호 중인 앱',
  appName: '{{name}} 앱',
  selectAll: '모두 선택',
  clearAll: '모두 해제',
  save: '루틴 저장',
  delete: {
    action: '루틴 삭제',
    title: '‘{{name}}’ 루틴을\n삭제할까요?',
    message: '나중에 다시 쓰려면 삭제하지 말고 꺼 두세요.',
  },
  errors: {
    required: '루틴 이름을 입력해 주세요.',
    tooLong: common.tooLong,
    sameTime: '종료 시간은 시작 시간과 달라야 해요.',
    noWeekday: '요일을 하나 이상 골라 주세요.',
    noTarget: '플랫폼이나 앱을 하나 이상 골라 주세요.',
  },
};
