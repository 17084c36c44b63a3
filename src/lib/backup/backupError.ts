import type {SectionName} from './backupFormat';

export type BackupFailure =
  | {code: 'tooLarge' | 'empty' | 'malformed' | 'notBackup' | 'newerVersion'}
  | {code: 'missingSection'; section: SectionName}
  | {
      code: 'invalidRecord' | 'duplicateRecord';
      section: SectionName;
      /** Starts at 1. */
      recordNumber: number;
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
