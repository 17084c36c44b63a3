import type {PickedFile, Sharing} from '../../src/lib/services/system';

export class FakeSharing implements Sharing {
  clipboardText: string | null = null;
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: {fileName: string; content: string}[] = [];
  dismissesShareSheet = false;
  private pickedFile: PickedFile | null = null;

  async copyText(text: string): Promise<void> {
    this.clipboardText = text;
  }

  async shareText(text: string): Promise<void> {
    if (!this.dismissesShareSheet) {
      this.sharedTexts.push(text);
    }
  }

  async shareJsonFile(fileName: string, content: string): Promise<boolean> {
    if (this.dismissesShareSheet) {
      return false;
    }
    this.sharedFiles.push({fileName, content});
    return true;
  }

  /** Resolves to null, a dismissed picker, until `setPickedFile` is called. */
  async pickFile(): Promise<PickedFile | null> {
    return this.pickedFile;
  }

  setPickedFile(
    text: string,
    sizeBytes: number = new TextEncoder().encode(text).length,
  ): void {
    this.pickedFile = {sizeBytes, readText: async () => text};
  }
}
