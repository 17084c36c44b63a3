import type {PickedFile, Sharing} from '../../src/lib/services/system';

function downloadFile(fileName: string, content: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(
        file ? {sizeBytes: file.size, readText: () => file.text()} : null,
      );
    });
    input.click();
  });
}

/** A download takes the place of the share sheet. */
export const browserSharing: Sharing = {
  copyText: text => navigator.clipboard.writeText(text),
  shareText: async text => downloadFile('shared.txt', text),
  shareJsonFile: async (fileName, content) => {
    downloadFile(fileName, content);
    return true;
  },
  pickFile,
};
