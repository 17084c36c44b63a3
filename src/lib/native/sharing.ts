import {setStringAsync} from 'expo-clipboard';
import {getDocumentAsync} from 'expo-document-picker';
import {Directory, File, Paths} from 'expo-file-system';
import Share from 'react-native-share';
import type {PickedFile, Sharing} from '../services/system';

async function pickFile(): Promise<PickedFile | null> {
  // There is no type filter: file providers label JSON inconsistently.
  const result = await getDocumentAsync({copyToCacheDirectory: true});
  const asset = result.assets?.[0];
  if (!asset) {
    return null;
  }
  const temporaryFile = new File(asset.uri);
  return {
    sizeBytes: temporaryFile.size,
    readText: () => temporaryFile.text().finally(() => temporaryFile.delete()),
  };
}

export function createSharing(): Sharing {
  // The receiving app can read an export after the share sheet has closed, so
  // exports are deleted at the next launch.
  const exportDirectory = new Directory(Paths.cache, 'exports');
  if (exportDirectory.exists) {
    exportDirectory.delete();
  }

  return {
    async copyText(text) {
      await setStringAsync(text);
    },
    async shareText(text) {
      await Share.open({message: text, failOnCancel: false});
    },
    async shareJsonFile(fileName, content) {
      const file = new File(exportDirectory, fileName);
      file.create({intermediates: true, overwrite: true});
      file.write(content);
      const result = await Share.open({
        url: file.uri,
        type: 'application/json',
        failOnCancel: false,
      });
      return result.success;
    },
    pickFile,
  };
}
