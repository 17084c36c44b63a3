import type {en} from '../en';
import type {Translation} from '../translation';

export const stats: Translation<typeof en.stats> = {
  title: '통계',
  dailyAverage_other: '최근 {{count}}일 하루 평균',
  showWeek: '주간 보기',
  chart: '최근 7일의 일별 사용 시간(분)',
  underOneMinute: '1분 미만',
  change: {
    less: '{{percent}}% 감소',
    more: '{{percent}}% 증가',
    same: '변화 없음',
  },
  comparison: '이전 7일: 하루 {{duration}}',
  noComparison: '아직 비교할 이전 기록이 없어요',
  blocked: '차단',
  intercepts_other: '앱 멈춤',
  byPlatform: '플랫폼별',
  byPurpose: '목적별',
  removedApp: '삭제된 앱',
  noTimeOnDay: '이날은 사용하지 않았어요',
  noTimeInWeek: '최근 7일 동안 사용하지 않았어요',
  historyFailure: {
    title: '세션 기록을 불러오지 못했어요',
    message: '나머지 통계는 최신이에요.',
  },
  empty: {
    title: '한 주가 여기서 시작돼요',
    message: '세션을 마치면 사용 시간과\n차단한 피드가 여기에 표시돼요.',
    action: '플랫폼 선택',
  },
};
