import type {en} from '../en';
import type {Translation} from '../translation';

export const backup: Translation<typeof en.backup> = {
  title: '백업',
  contents: '파일에 담기는 내용',
  privacy: {
    title: '로그인 정보는 담지 않아요',
    message:
      '파일에 프로필, 쿠키, Pro 상태는 들어가지 않아요. 파일을 가진 사람은 누구나 초안을 읽을 수 있어요.',
  },
  export: '백업 내보내기',
  import: '백업 가져오기',
  exported: '백업을 내보냈어요.',
  imported: '백업을 가져왔어요.',
  strictMode: {
    title: '엄격 모드에서는 가져올 수 없어요',
    message: '백업으로 한도가 느슨해질 수 있어서예요. 내보내기는 할 수 있어요.',
  },
  sections: {
    platforms: '플랫폼과 한도',
    protectedApps: '보호 중인 앱',
    routines: '루틴',
    customRules: '맞춤 차단 규칙',
    pins: '고정한 크리에이터',
    drafts: '초안',
    checkIns: '확인 일정',
    usage: '사용 기록 일수',
  },
  review: {
    title: '이 백업을 가져올까요?',
    exportedAt: '{{date}}에 내보낸 파일',
    effects: {
      title: '삭제되는 것은 없어요',
      message:
        '양쪽에 모두 있는 한도, 루틴, 규칙은 백업 내용으로 바뀌어요. 확인 일정과 더 최근 초안은 그대로 남고, 사용 시간은 줄지 않아요.',
    },
    skipped_other: '올바르지 않은 규칙 또는 고정 {{count}}개는 제외해요',
    confirm: '가져오기',
  },
  errors: {
    importTitle: '가져오지 못했어요',
    exportTitle: '백업을 내보내지 못했어요',
    dismiss: '확인',
    exportFailed: '저장 공간을 확보한 뒤 다시 시도해 주세요.',
    unsaved:
      '백업을 저장하지 못했어요. 저장 공간을 확보한 뒤 다시 시도해 주세요.',
    unreadable:
      '파일을 열지 못했어요. 이 휴대전화에 저장한 뒤 다시 선택해 주세요.',
    tooLarge: '{{maxMegabytes}}MB보다 큰 파일이라 Errand 백업이 아니에요.',
    empty: '빈 파일이에요. 백업을 다시 내보내 주세요.',
    notBackup:
      'Errand 백업이 아니에요. Errand에서 내보낸 .json 파일을 원래의 UTF-8 인코딩 그대로 선택해 주세요.',
    newerVersion:
      '더 새로운 버전의 Errand에서 만든 백업이에요. Errand를 업데이트한 뒤 다시 가져와 주세요.',
    malformed: '백업이 잘렸거나 손상됐어요. 다시 내보내 주세요.',
    missingSection:
      '백업이 손상됐어요. ‘{{section}}’ 부분이 없어요. 다시 내보내 주세요.',
    invalidRecord:
      '백업이 손상됐어요. ‘{{section}}’의 {{recordNumber}}번째 항목이 올바르지 않아요({{path}}). 다시 내보내 주세요.',
    duplicateRecord:
      '백업이 손상됐어요. ‘{{section}}’의 {{recordNumber}}번째 항목이 중복돼요. 다시 내보내 주세요.',
    tooManyInFile:
      '백업의 ‘{{section}}’ 항목이 최대 {{maxCount}}개보다 {{excessCount}}개 많아요. 다시 내보내 주세요.',
    tooManyAfterMerge:
      '이 백업을 가져오면 ‘{{section}}’ 항목이 최대 {{maxCount}}개를 넘어요. 이 휴대전화에서 {{excessCount}}개를 삭제한 뒤 다시 가져와 주세요.',
  },
};
