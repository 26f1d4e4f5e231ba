import { AppState, type AppStateStatus } from 'react-native';
import { createMmkvStorage } from '../../../src/services/native/mmkvStorage';

const PAGE_SIZE = 4096;

/** Models MMKV's file: it appends, and a rewrite leaves the bytes after the live entries. */
class MockMmkv {
  file = '\0'.repeat(PAGE_SIZE);
  byteSize = 0;
  private readonly values = new Map<string, string>();

  getString = (key: string) => this.values.get(key);
  remove = (key: string) => this.values.delete(key);

  set(key: string, value: string | ArrayBuffer): void {
    const text =
      typeof value === 'string' ? value : '\0'.repeat(value.byteLength);
    if (this.byteSize + text.length >= this.file.length) this.rewrite();
    this.append(text);
    this.values.set(key, text);
  }

  trim(): void {
    if (this.file.length <= PAGE_SIZE) return;
    this.rewrite();
    this.file = this.file.slice(0, Math.max(PAGE_SIZE, this.byteSize * 2));
  }

  private rewrite(): void {
    this.byteSize = 0;
    for (const text of this.values.values()) this.append(text);
  }

  private append(text: string): void {
    const start = this.file.slice(0, this.byteSize);
    this.byteSize += text.length;
    this.file = start + text + this.file.slice(this.byteSize);
  }
}

let mockMmkv: MockMmkv;
jest.mock('react-native-mmkv', () => ({ createMMKV: () => mockMmkv }));

function openStorage() {
  mockMmkv = new MockMmkv();
  const addListener = jest.spyOn(AppState, 'addEventListener');
  const storage = createMmkvStorage();
  const listener = addListener.mock.lastCall?.[1];
  return { storage, setAppState: (state: AppStateStatus) => listener?.(state) };
}

test.each([
  ['one page', 10],
  ['many pages', 100_000],
])(
  'erases a replaced value from a file of %s when the user leaves the app',
  (_size, length) => {
    const { storage, setAppState } = openStorage();
    storage.set('connections', 'c'.repeat(length));
    storage.set('history', '["GET customer:42"]');
    storage.set('history', '[]');

    setAppState('background');

    expect(mockMmkv.file.includes('customer:42')).toBe(false);
  },
);

test('keeps the current values when it erases the old ones', () => {
  const { storage, setAppState } = openStorage();
  storage.set('history', '[]');

  setAppState('background');

  expect(storage.get('history')).toBe('[]');
});
