import type {en} from '../en';
import type {Translation} from '../translation';

export const launch: Translation<typeof en.launch> = {
  unreadable: {
    title: '데이터를 열지 못했어요',
    message:
      '삭제된 것은 없어요. 저장 공간이 남아 있는지 확인한 뒤 다시 시도해 주세요.',
  },
  newerVersion: {
    title: '업데이트가 필요해요',
    message:
      '더 새로운 버전에서 저장한 데이터예요. 안전하게 남아 있고, Errand를 업데이트하면 다시 열려요.',
  },
  renderError: {
    title: '문제가 생겼어요',
    message: 'Errand에 오류가 발생했어요. 저장한 데이터는 안전해요.',
  },
  restart: '다시 시작',
  damaged: {
    title: '일부 데이터를 읽지 못했어요',
    message:
      '손상된 부분은 따로 보관하고 나머지를 불러왔어요. 확인할 항목: {{names}}',
    confirm: '확인',
  },
  unsaved: {
    title: '저장하지 못했어요',
    message:
      'Errand가 열려 있는 동안에는 변경 내용이 유지돼요. 저장 공간을 확보한 뒤 다시 시도해 주세요.',
    later: '나중에',
  },
  collections: {
    backoffCounts: '오늘의 대기 시간',
    checkIns: '확인 일정',
    customRules: '맞춤 차단 규칙',
    drafts: '초안',
    entitlement: 'Pro 상태',
    guestContainers: '게스트 이용 정보',
    pendingChanges: '대기 중인 변경',
    pins: '고정한 크리에이터',
    platforms: '플랫폼과 한도',
    profiles: '프로필',
    protectedApps: '보호 중인 앱',
    routines: '루틴',
    sessionCheckpoint: '마지막 세션',
    sessions: '세션 기록',
    settings: '설정',
    usage: '사용 시간',
  },
};
