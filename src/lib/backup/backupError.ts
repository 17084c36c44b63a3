import type {SectionName} from './backupFormat';

/** `recordNumber` starts at 1. `path` locates a value in the file, as in `drafts[0].text`. */
export type BackupFailure =
  | {code: 'tooLarge' | 'empty' | 'malformed' | 'notBackup' | 'newerVersion'}
  | {code: 'missingSection'; section: SectionName}
  | {code: 'duplicateRecord'; section: SectionName; recordNumber: number}
  | {
      code: 'invalidRecord';
      section: SectionName;
      recordNumber: number;
      path: string;
    }
  | {
      code: 'tooManyInFile' | 'tooManyAfterMerge';
      section: SectionName;
      maxCount: number;
      excessCount: number;
    };

export class BackupError extends Error {
  constructor(readonly failure: BackupFailure) {
    super(`backup refused: ${JSON.stringify(failure)}`);
  }
}
