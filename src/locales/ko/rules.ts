import type {en} from '../en';
import type {Translation} from '../translation';

export const rules: Translation<typeof en.rules> = {
  title: '차단 규칙',
  platform: '플랫폼',
  yourRules: '내 규칙',
  newRule: '새 규칙',
  editRule: '규칙 편집',
  toggle: '{{pattern}} 규칙',
  inactive: '적용 안 됨',
  empty: {
    title: '아직도 자꾸 빠져드나요?',
    message: '{{platform}}에서 더 많이 가려 보세요.',
    add: '규칙 추가',
    unlock: 'Pro로 규칙 추가',
  },
  expired: {
    title: '규칙은 남아 있지만 적용되지 않아요',
    message: 'Pro를 구독하면 바로 다시 적용돼요.',
    action: 'Pro 보기',
  },
  builtIn: {
    title: '항상 적용',
    note: 'Errand가 최신으로 유지해요. 무료이고 끌 수 없어요.',
    shortVideoPages: {title: '숏폼', detail: '숏폼 피드가 열리지 않아요'},
    feedPages: {title: '무한 피드', detail: '홈과 탐색 피드가 열리지 않아요'},
    videoPaging: {title: '다음 영상', detail: '받은 영상만 재생하고 멈춰요'},
    autoplay: {title: '자동 재생', detail: '영상이 끝나면 그대로 멈춰요'},
    shortVideoLinks: {title: '숏폼으로 가는 길', detail: '탭과 모음을 숨겨요'},
    feedLinks: {title: '피드로 가는 길', detail: '탭을 숨겨요'},
    recommendations: {title: '추천', detail: '추천 콘텐츠를 숨겨요'},
    appPrompts: {title: '‘앱에서 열기’ 안내', detail: '배너를 숨겨요'},
  },
  kindLabel: '규칙 종류',
  kinds: {
    pathPrefix: {
      name: '페이지 차단',
      summary: '이 페이지들을 차단해요',
      label: '링크 또는 경로',
      hint: '{{platform}} 링크를 붙여 넣거나 경로를 입력하세요. 하위 페이지도 함께 차단돼요.',
      effect: '이 페이지와 하위 페이지를 차단해요',
    },
    cssSelector: {
      name: '일부 숨기기',
      summary: '이 부분을 숨겨요',
      label: 'CSS 선택자',
      hint: '{{platform}}에서 일치하는 요소를 모두 숨겨요. 로그인 페이지는 제외돼요.',
      effect: '일치하는 요소를 모두 숨겨요',
    },
  },
  save: '규칙 저장',
  delete: '규칙 삭제',
  saved: '규칙을 저장했어요.',
  deleted: '규칙을 삭제했어요.',
  errors: {
    empty: '차단하거나 숨길 대상을 입력해 주세요.',
    tooLong: '{{maxLength}}자까지 쓸 수 있어요.',
    tooManyRules: '규칙은 {{maxCount}}개까지예요. 먼저 하나를 삭제해 주세요.',
    duplicate: '이미 있는 규칙이에요.',
    invalidPath: '링크나 /trending 같은 경로를 공백과 * 없이 입력해 주세요.',
    otherSite: '{{platform}} 링크가 아니에요.',
    invalidSelector:
      'CSS 선택자가 아니에요. 괄호와 따옴표를 확인하고 { } 부분은 빼 주세요.',
    blocksStartUrl:
      'Errand가 열어 주는 페이지까지 차단돼요. 범위를 좁혀 주세요.',
    blocksSignIn: '로그인까지 막히게 돼요. 범위를 좁혀 주세요.',
  },
};
