import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createDocumentSharer } from '@/native/document-sharer';
import { createFakeClock } from '@/test/fake-clock';
import { TEST_NOW } from '@/test/fixtures';

/** File contents by URI. */
const mockFiles = new Map<string, string>();
const mockDeleteDirectory = jest.fn();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
  }
  class Directory extends Entry {
    get exists() {
      return [...mockFiles.keys()].some((uri) => uri.startsWith(this.uri));
    }
    create() {}
    delete() {
      mockDeleteDirectory();
      for (const uri of mockFiles.keys()) if (uri.startsWith(this.uri)) mockFiles.delete(uri);
    }
  }
  class File extends Entry {
    write(content: string) {
      mockFiles.set(this.uri, content);
    }
    async copy(destination: File, options?: { overwrite: boolean }) {
      if (mockFiles.has(destination.uri) && !options?.overwrite)
        throw new Error('Destination exists');
      destination.write(mockFiles.get(this.uri) ?? '');
    }
    delete() {
      mockFiles.delete(this.uri);
    }
  }
  return { Directory, File, Paths: { cache: 'file:///cache' } };
});

const PDF = { fileName: 'summary.pdf', title: 'Summary', content: '<p>Text</p>' };
const PDF_URI = 'file:///cache/shared-documents/summary.pdf';
const JSON_DOCUMENT = { fileName: 'data.json', title: 'Export', content: '{}' };
const JSON_URI = 'file:///cache/shared-documents/data.json';

function createSharer() {
  const clock = createFakeClock(TEST_NOW);
  const logger = { logError: jest.fn() };
  return { clock, logger, sharer: createDocumentSharer(clock, logger) };
}

beforeEach(() => {
  jest.resetAllMocks();
  mockFiles.clear();
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    mockFiles.set('file:///cache/Print/1.pdf', '%PDF');
    return { uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 };
  });
});

test('prints an A4 page and shares it under its file name only', async () => {
  await createSharer().sharer.sharePdf(PDF);
  expect(jest.mocked(printToFileAsync).mock.calls).toEqual([
    [{ html: '<p>Text</p>', width: 595, height: 842, textZoom: 100 }],
  ]);
  expect(jest.mocked(shareAsync).mock.calls).toEqual([
    [PDF_URI, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: 'Summary' }],
  ]);
  expect([...mockFiles]).toEqual([[PDF_URI, '%PDF']]);
});

test('writes and shares a JSON file', async () => {
  await createSharer().sharer.shareJson(JSON_DOCUMENT);
  expect(jest.mocked(shareAsync).mock.calls).toEqual([
    [JSON_URI, { mimeType: 'application/json', UTI: 'public.json', dialogTitle: 'Export' }],
  ]);
  expect([...mockFiles]).toEqual([[JSON_URI, '{}']]);
});

test('deletes the file one minute after the latest share', async () => {
  const { clock, sharer } = createSharer();
  await sharer.sharePdf(PDF);
  await clock.advance(30_000);
  await sharer.sharePdf(PDF);
  await clock.advance(59_999);
  expect(mockFiles.size).toBe(1);
  await clock.advance(1);
  expect(mockFiles.size).toBe(0);
});

test('deletes the file when sharing rejects', async () => {
  const { clock, sharer } = createSharer();
  jest.mocked(shareAsync).mockRejectedValue(new Error('No activity'));
  await expect(sharer.shareJson(JSON_DOCUMENT)).rejects.toThrow('No activity');
  await clock.advance(60_000);
  expect(mockFiles.size).toBe(0);
});

test('deletes at launch what a terminated process left', () => {
  mockFiles.set(JSON_URI, '{}');
  createSharer();
  expect(mockFiles.size).toBe(0);
});

test('logs a deletion error and still launches', () => {
  const error = new Error('Read-only file system');
  mockFiles.set(JSON_URI, '{}');
  mockDeleteDirectory.mockImplementation(() => {
    throw error;
  });
  expect(createSharer().logger.logError).toHaveBeenCalledWith(expect.any(String), error);
});
