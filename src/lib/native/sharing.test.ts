import {setStringAsync} from 'expo-clipboard';
import {getDocumentAsync} from 'expo-document-picker';
import {File, Paths} from 'expo-file-system';
import Share from 'react-native-share';
import {createSharing} from './sharing';

// jest-expo backs expo-file-system with the library's in-memory file system.
jest.mock('expo-clipboard');
jest.mock('expo-document-picker');
jest.mock('react-native-share', () => ({open: jest.fn()}));

function mockPickedFile(content) {
  const file = new File(Paths.cache, 'picked.json');
  file.write(content);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{uri: file.uri}],
  });
  return file;
}

function getSharedFile() {
  return new File(Share.open.mock.lastCall[0].url);
}

test('copies text', async () => {
  await createSharing().copyText('Market day');

  expect(setStringAsync).toHaveBeenCalledWith('Market day');
});

test('shares text without failing on dismissal', async () => {
  await createSharing().shareText('Market day');

  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'Market day',
    failOnCancel: false,
  });
});

test('shares the latest content under a reused file name', async () => {
  Share.open.mockResolvedValue({success: true});
  const sharing = createSharing();
  await sharing.shareJsonFile('backup.json', '{"drafts":[1]}');

  await sharing.shareJsonFile('backup.json', '{}');

  expect(await getSharedFile().text()).toBe('{}');
});

test('reports a dismissed share sheet', async () => {
  Share.open.mockResolvedValue({success: false, dismissedAction: true});

  expect(await createSharing().shareJsonFile('backup.json', '{}')).toBe(false);
});

test('deletes an export at the next launch', async () => {
  Share.open.mockResolvedValue({success: true});
  await createSharing().shareJsonFile('backup.json', '{}');

  createSharing();

  expect(getSharedFile().exists).toBe(false);
});

test('reports a dismissed file picker', async () => {
  getDocumentAsync.mockResolvedValue({canceled: true, assets: null});

  expect(await createSharing().pickFile()).toBeNull();
});

test('reports the size of a picked file in bytes', async () => {
  mockPickedFile('한글');

  expect((await createSharing().pickFile()).sizeBytes).toBe(6);
});

test('reads a picked file', async () => {
  mockPickedFile('한글');

  const pickedFile = await createSharing().pickFile();

  expect(await pickedFile.readText()).toBe('한글');
});

test('deletes the temporary copy of a picked file after reading it', async () => {
  const temporaryFile = mockPickedFile('{}');
  const pickedFile = await createSharing().pickFile();

  await pickedFile.readText();

  expect(temporaryFile.exists).toBe(false);
});
