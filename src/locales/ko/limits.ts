import type {en} from '../en';
import type {Translation} from '../translation';

export const limits: Translation<typeof en.limits> = {
  title: '한도와 루틴',
  dailyLimits: '하루 한도',
  sessionSummary: '세션당 {{duration}}',
  addPlatform: '플랫폼 추가',
  addPlatformHint: '플랫폼마다 하루 한도를 정해요',
  sessionLength: '세션 길이',
  sessionLengthHint:
    '검색 등 목적 하나에 쓰는 시간이에요. 잠깐 둘러보기는 매번 따로 정해요.',
  save: '한도 저장',
};
