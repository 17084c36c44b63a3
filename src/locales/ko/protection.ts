import type {en} from '../en';
import type {Translation} from '../translation';

export const protection: Translation<typeof en.protection> = {
  title: '앱 보호',
  notNow: '나중에',
  masterSwitch: '앱 보호 사용',
  masterSwitchHint: '열기 전에 잠깐 멈춰요',
  permission: '권한',
  granted: '허용됨',
  notGranted: '허용 안 됨',
  keepOff: '보호 끈 채로 두기',
  syncFailed: '앱 보호를 업데이트하지 못했어요. Errand를 다시 열어 주세요.',
  summary: {
    off: '꺼짐',
    awaitingPermission: '권한 필요',
    revoked: '권한이 없어 중단됨',
    disconnected: 'Android가 중단함',
    on_other: '앱 {{count}}개 보호 중',
  },
  warning: {
    missingTitle: '보호가 꺼져 있어요',
    missingMessage: 'Android 접근성 권한이 없어요.',
    stoppedTitle: '앱 보호가 중단됐어요',
    stoppedMessage: '지금은 앱이 멈춤 없이 바로 열려요.',
    disconnectedMessage: '접근성 설정에서 Errand를 껐다가 다시 켜 주세요.',
    fix: '해결하기',
  },
  apps: {
    title: '보호 중인 앱',
    choose: '앱 선택',
    emptyTitle: '선택한 앱이 없어요',
    emptyMessage: '고른 앱에서만 Errand가 나타나요',
    sharedLimit: '{{name}} 한도 공유',
    ownLimit: '하루 {{duration}}',
  },
  privacy: {
    title: 'Errand가 볼 수 있는 것',
    appName: '방금 열린 앱의 이름만 봐요',
    screen: '화면과 입력 내용은 못 봐요',
    notifications: '알림도 못 봐요',
  },
  disclosure: {
    title: '접근성 서비스가 필요해요',
    purpose:
      'Errand는 닫혀 있을 때도, 선택한 앱이 열리는 것을 감지해 멈춤 화면을 먼저 보여 주는 데에만 이 서비스를 사용해요.',
    data: '앱 이름은 이 휴대전화 안에서 내 목록과 비교해요. 전송하거나 공유하지 않고, 다른 앱의 이름은 저장하지 않아요.',
    steps:
      '이어서 Android 접근성 설정에서 Errand를 찾아 켜 주세요. 언제든지 끌 수 있어요.',
    accept: '동의하고 계속',
    decline: '동의 안 함',
  },
  help: {
    title: '작동하지 않나요?',
    hint: '추가 설정이 필요한 기기도 있어요',
    openAppInfo: '앱 정보 열기',
    restricted: {
      title: '‘제한된 설정’이라고 나와요',
      message:
        'Errand의 앱 정보에서 점 세 개 메뉴를 누르고 ‘제한된 설정 허용’을 선택한 뒤 다시 시도해 주세요.',
    },
    background: {
      title: '앱이 멈춤 없이 바로 열려요',
      message:
        'Xiaomi 등 일부 기기는 Errand가 뜨는 것을 막아요. Errand의 앱 정보에서 백그라운드 팝업 창을 허용하고 배터리 제한을 해제해 주세요.',
    },
    advanced: {
      title: '권한이 저절로 꺼져요',
      message:
        'Errand를 강제 종료하거나 Android의 고급 보호를 쓰면 권한이 해제될 수 있어요. Errand 안의 한도는 계속 적용돼요.',
    },
  },
  picker: {
    search: '앱 검색',
    loading: '앱을 불러오는 중',
    notInstalled: '이 휴대전화에서 삭제됨',
    noMatches: '그런 이름의 앱이 없어요.',
    failedTitle: '앱을 불러오지 못했어요',
    failedMessage: '보호 중인 앱은 그대로예요. 다시 시도해 주세요.',
    save: '저장({{count}}개 선택)',
  },
  limit: {
    message:
      '{{name}} 앱을 계속 사용할 때마다 이 한도에서 최대 5분이 차감돼요.',
    save: '한도 저장',
  },
  intercept: {
    title: '{{name}}에서\n무엇을 하려고요?',
    routineTitle: '{{name}} 앱은\n쉬는 중이에요',
    limitTitle: '오늘은 여기까지예요',
    summary_ordinal_other: '오늘 {{count}}번째 · {{duration}} 남음',
    openWithPurpose: '목적 정하고 열기',
  },
  grace: {
    continue: '{{duration}} 계속 사용',
    continueDelayed: '{{duration}} 계속 사용({{seconds}}초 후)',
    secondsShort: '{{seconds}}초',
    routineActive:
      '‘{{routine}}’ 진행 중이에요.\n{{name}} 앱은 {{time}}에 열려요.',
    limitReached: '하루 한도를 다 썼어요.\n{{name}} 앱은 {{time}}에 열려요.',
    alwaysPaused: '루틴에 따라 {{name}} 앱은 일주일 내내 쉬어요.',
    launchFailed:
      '{{name}} 앱이 열리지 않았어요. 설치되어 있는지 확인해 주세요. 시간은 차감되지 않았어요.',
  },
  draft: {
    title: '글을 복사했어요',
    message:
      '{{name}} 앱은 보호 중이라, 열면 ‘계속 사용’으로 보고 오늘 한도에서 시간을 차감해요.',
  },
};
