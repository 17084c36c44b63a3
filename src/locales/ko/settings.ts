import {en} from '../en';
import type {Translation} from '../translation';

export const settings: Translation<typeof en.settings> = {
  title: '설정',
  profiles: '프로필',
  profileCount_other: '이 휴대전화에 {{count}}개',
  noProfiles: '내 계정에 로그인하세요',
  theme: '테마',
  blockRules: '맞춤 차단 규칙',
  backup: '백업',
  about: '앱 정보',
  language: {
    title: '언어',
    system: '휴대전화 설정과 같게',
    note: '각 플랫폼 웹사이트의 언어는 그곳의 설정을 따라요.',
    names: en.settings.language.names,
  },
  deleteAll: {
    row: '모든 데이터 삭제',
    title: '모든 데이터를\n삭제할까요?',
    message:
      '모든 프로필에서 로그아웃하고 이 휴대전화의 한도, 루틴, 초안, 알림, 기록을 지워요. 되돌릴 수 없어요. Pro 구독은 스토어에서 해지할 때까지 계속돼요.',
    confirm: '모두 삭제',
    failed: '삭제된 것은 없어요. 저장 공간을 확보한 뒤 다시 시도해 주세요.',
  },
};
