import {
  fileAccessModule,
  pickerModule,
  shareModule,
} from '../../support/transport/installDeviceModules';
import { Platform } from 'react-native';
import { asBytes } from '../../../src/lib/bytes/byteString';
import { SHARED_FILE_LIFETIME_MS } from '../../../src/services/native/CacheFile';
import { createFileService } from '../../../src/services/native/fileService';

const PICKED_URI = 'content://documents/1';
const CANCELLATION = { code: 'OPERATION_CANCELED' };

const listPaths = () => [...fileAccessModule.files.keys()];

async function createFile(content: string, name = 'keys.jsonl') {
  const file = await createFileService().create(name);
  await file.append(asBytes(content));
  return file;
}

function pickFile(content: string) {
  fileAccessModule.files.set(PICKED_URI, Buffer.from(content, 'latin1'));
  pickerModule.pick.mockResolvedValueOnce([
    { uri: PICKED_URI, name: 'ca.pem', type: 'text/plain' },
  ]);
  return createFileService().pick();
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('reads back appended binary chunks', async () => {
  const file = await createFile('\x00\xff');
  await file.append(asBytes('\x80a'));

  expect(await file.read(1, 2)).toBe('\xff\x80');
});

test('ends a read at the end of the file', async () => {
  const file = await pickFile('abc');

  expect([await file?.read(2, 10), await file?.read(3, 10)]).toEqual(['c', '']);
});

test('refuses an append when storage is nearly full', async () => {
  fileAccessModule.freeByteCount = 1024;

  await expect(createFile('a')).rejects.toMatchObject({
    code: 'files.storageFull',
  });
});

test('refuses an append after the system has emptied the cache', async () => {
  const file = await createFile('a');
  fileAccessModule.files.clear();

  await expect(file.append(asBytes('b'))).rejects.toMatchObject({
    code: 'files.writeFailed',
  });
});

test('deletes the files of an earlier launch', async () => {
  await createFile('a');

  createFileService();

  expect(listPaths()).toEqual([]);
});

describe('pick', () => {
  test('resolves with undefined when the user cancels', async () => {
    pickerModule.pick.mockRejectedValueOnce(CANCELLATION);

    expect(await createFileService().pick()).toBeUndefined();
  });

  test("keeps the user's original on Android after the copy is removed", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await (await pickFile('a'))?.remove();

    expect(listPaths()).toEqual([PICKED_URI]);
  });

  test("leaves no temporary copy on iOS after the app's is removed", async () => {
    await (await pickFile('a'))?.remove();

    expect(listPaths()).toEqual([]);
  });
});

describe('save', () => {
  test('resolves with true once the copy is written', async () => {
    pickerModule.writeDocuments.mockResolvedValueOnce([{ error: null }]);

    expect(await (await createFile('a')).save()).toBe(true);
  });

  test('resolves with false when the user cancels', async () => {
    pickerModule.writeDocuments.mockRejectedValueOnce(CANCELLATION);

    expect(await (await createFile('a')).save()).toBe(false);
  });

  test('rejects when the result carries an error', async () => {
    pickerModule.writeDocuments.mockResolvedValueOnce([{ error: 'No stream' }]);

    await expect((await createFile('a')).save()).rejects.toMatchObject({
      info: { code: 'files.saveFailed', detail: 'No stream' },
    });
  });
});

describe('share', () => {
  test('passes a name with separators and spaces as one URI segment', async () => {
    await (await createFile('a', 'eu/cache #1.jsonl')).share();

    expect(shareModule.open.mock.calls[0][0].urls).toEqual([
      expect.stringMatching(/^file:\/\/\/cache\/.*\/eu-cache%20%231\.jsonl$/),
    ]);
  });

  test('delays the removal of a shared file on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.useFakeTimers();
    const file = await createFile('a');
    await file.share();

    await file.remove();
    const fileCountAfterRemove = listPaths().length;
    jest.advanceTimersByTime(SHARED_FILE_LIFETIME_MS);

    expect([fileCountAfterRemove, listPaths().length]).toEqual([1, 0]);
  });
});
