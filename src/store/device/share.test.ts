import { beforeEach, expect, test, vi } from 'vitest';
import { shareFile, shareText } from './share';

const { share, writeFile, isNativePlatform, writeText } = vi.hoisted(() => ({
  share: vi.fn(),
  writeFile: vi.fn(),
  isNativePlatform: vi.fn(),
  writeText: vi.fn(),
}));
vi.mock('@capacitor/core', () => ({ Capacitor: { isNativePlatform } }));
vi.mock('@capacitor/share', () => ({ Share: { share } }));
vi.mock('@capacitor/filesystem', () => ({
  Directory: { Cache: 'CACHE' },
  Filesystem: { writeFile },
}));
vi.stubGlobal('navigator', { clipboard: { writeText } });

const url = 'https://pay.example.com/a/1';
const message = { title: 'Approve', text: `मंज़ूरी दें\n${url}` };
const file = { name: 'statement.csv', blob: new Blob(['a']) };

beforeEach(() => {
  vi.resetAllMocks();
  isNativePlatform.mockReturnValue(true);
  writeFile.mockImplementation(async ({ path }) => ({ uri: `file:///cache/${path}` }));
});

test('the link is shared within the text', async () => {
  expect(await shareText(message)).toBe('shared');
  expect(share.mock.calls[0][0].text).toBe(`मंज़ूरी दें\n${url}`);
});

test.each([
  new Error('Share canceled'),
  new Error("Can't share while sharing is in progress"),
  new DOMException('Abort due to cancellation of share.', 'AbortError'),
])('a closed share sheet copies nothing: %s', async (error) => {
  share.mockRejectedValue(error);
  expect(await shareText(message)).toBe('dismissed');
  expect(await shareFile(file)).toBe('dismissed');
  expect(writeText).not.toHaveBeenCalled();
});

test('with no share sheet the message is copied, or the failure is told', async () => {
  share.mockRejectedValue(new Error('Share API not available in this browser'));
  expect(await shareText(message)).toBe('copied');
  expect(writeText).toHaveBeenCalledWith(`मंज़ूरी दें\n${url}`);

  writeText.mockRejectedValue(new DOMException('Denied', 'NotAllowedError'));
  expect(await shareText(message)).toBe('failed');
});

test('a phone shares a file byte for byte, from its cache', async () => {
  const bytes = Buffer.from(`\uFEFF${'रमेश,₹2500\r\n'.repeat(5000)}`);
  expect(await shareFile({ name: '2027/01.csv', blob: new Blob([bytes]) })).toBe('shared');
  expect(writeFile).toHaveBeenCalledWith({
    directory: 'CACHE',
    path: '2027-01.csv',
    data: bytes.toString('base64'),
  });
  expect(share.mock.calls[0][0].files).toEqual(['file:///cache/2027-01.csv']);
});

test('a file that cannot be shared is an error', async () => {
  share.mockRejectedValue(new Error('Error sharing item'));
  await expect(shareFile(file)).rejects.toThrow('Error sharing item');
});

test('a browser downloads the file', async () => {
  isNativePlatform.mockReturnValue(false);
  const link = { click: vi.fn() };
  vi.stubGlobal('document', { createElement: () => link });
  expect(await shareFile(file)).toBe('downloaded');
  expect(link).toMatchObject({ download: 'statement.csv', href: expect.stringMatching(/^blob:/) });
  expect(link.click).toHaveBeenCalledOnce();
});
