import type {en} from '../en';
import type {Translation} from '../translation';

export const theme: Translation<typeof en.theme> = {
  title: '테마',
  modes: {system: '시스템', light: '라이트', dark: '다크', custom: '맞춤'},
  systemDetail: '휴대전화 설정을 따라요',
  customDetail: '원하는 색을 골라요',
  customLocked: 'Pro 기능이에요. 먼저 체험해 보세요',
  customKept: 'Pro를 다시 쓸 때까지 보관해요',
  previewLabel: '테마 미리보기',
  accentColor: '강조 색상',
  base: '바탕',
  bases: {light: '밝은 바탕', dark: '어두운 바탕'},
  unlock: 'Pro로 사용하기',
  accents: {
    teal: '청록',
    sky: '하늘',
    blue: '파랑',
    violet: '보라',
    orchid: '자주',
    rose: '장미',
    orange: '주황',
    gold: '금색',
    green: '초록',
    slate: '청회색',
  },
  sample: {
    headline: '무엇을 할까요?',
    detail: '한 번에 하나씩',
    action: '시작',
  },
};
