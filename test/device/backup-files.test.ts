import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { backupFiles } from '../../src/device/real/backup-files';
import { runOnIphone } from './fake-platform';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const bytes = Uint8Array.of(80, 75, 3, 4);
const downloads = new Directory('file:///downloads');
const folderPicker = jest.spyOn(Directory, 'pickDirectoryAsync');
const filePicker = jest.spyOn(File, 'pickFileAsync') as jest.Mock;

beforeEach(() => {
  downloads.create({ intermediates: true });
  folderPicker.mockResolvedValue(downloads);
});

afterEach(() => downloads.delete());

async function share(fileName: string) {
  await backupFiles.share(fileName, bytes);
  const [uri] = (shareAsync as jest.Mock).mock.lastCall;
  return new File(uri);
}

async function pickBackup() {
  const file = new File(downloads, 'DOC-0001.bin');
  file.write(bytes);
  filePicker.mockResolvedValue({ canceled: false, result: file });
  return { file, picked: await backupFiles.pick() };
}

test('a shared file is still there for an app that reads it late', async () => {
  const file = await share('backup.zip');

  expect(await file.bytes()).toEqual(bytes);
});

test('a shared file goes with the next share', async () => {
  const monday = await share('monday.zip');

  await share('tuesday.zip');

  expect(monday.exists).toBe(false);
});

test('a backup is saved in the chosen folder', async () => {
  expect(await backupFiles.saveToFolder('backup.zip', bytes)).toBe('saved');

  expect(await new File(downloads, 'backup.zip').bytes()).toEqual(bytes);
});

test('an iPhone saves a second backup beside the first', async () => {
  runOnIphone();

  await backupFiles.saveToFolder('backup.zip', bytes);
  await backupFiles.saveToFolder('backup.zip', bytes);

  const names = downloads.list().map((file) => file.name);
  expect(names.sort()).toEqual(['backup-1.zip', 'backup.zip']);
});

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
  'closing the folder picker with %s is no failure',
  async (code) => {
    folderPicker.mockRejectedValue(Object.assign(new Error(), { code }));

    expect(await backupFiles.saveToFolder('backup.zip', bytes)).toBe('cancelled');
  },
);

test('a broken folder picker is a failure', async () => {
  folderPicker.mockRejectedValue(new Error('No activity found'));

  await expect(backupFiles.saveToFolder('backup.zip', bytes)).rejects.toThrow('No activity found');
});

test('a picked file of any name gives its size and its bytes', async () => {
  const { picked } = await pickBackup();

  expect(picked?.size).toBe(bytes.length);
  expect(await picked?.read()).toEqual(bytes);
});

test("reading on Android leaves the caretaker's file where it was", async () => {
  const { file, picked } = await pickBackup();

  await picked?.read();

  expect(file.exists).toBe(true);
});

test("reading on an iPhone removes the picker's copy", async () => {
  runOnIphone();
  const { file, picked } = await pickBackup();

  await picked?.read();

  expect(file.exists).toBe(false);
});

test('closing the file picker gives no file', async () => {
  filePicker.mockResolvedValue({ canceled: true, result: null });

  expect(await backupFiles.pick()).toBeNull();
});
