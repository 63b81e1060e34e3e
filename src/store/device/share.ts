import { Capacitor } from '@capacitor/core';

// Long enough for a slow browser to have started reading the file.
const DOWNLOAD_LIFETIME_MS = 60_000;
// A multiple of three, so that the pieces' base64 joins without padding between them.
const BASE64_PIECE_BYTES = 3 * 4096;

/** Browsers say AbortError; the plugin's Android and iOS sides give only these messages. */
function isDismissal(error: unknown): boolean {
  return (
    error instanceof Error &&
    (error.name === 'AbortError' || /^Share canceled$|sharing is in progress$/.test(error.message))
  );
}

export async function copyText(text: string): Promise<boolean> {
  try {
    await navigator.clipboard.writeText(text);
    return true;
  } catch {
    return false;
  }
}

/** A link goes inside the text, since some apps keep only one of a text and a link. */
export async function shareText({
  title,
  text,
}: {
  title: string;
  text: string;
}): Promise<'shared' | 'copied' | 'dismissed' | 'failed'> {
  try {
    const { Share } = await import('@capacitor/share');
    await Share.share({ title, text, dialogTitle: title });
    return 'shared';
  } catch (error) {
    if (isDismissal(error)) return 'dismissed';
    return (await copyText(text)) ? 'copied' : 'failed';
  }
}

async function toBase64(blob: Blob): Promise<string> {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  let encoded = '';
  for (let start = 0; start < bytes.length; start += BASE64_PIECE_BYTES) {
    encoded += btoa(String.fromCharCode(...bytes.subarray(start, start + BASE64_PIECE_BYTES)));
  }
  return encoded;
}

function download(name: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LIFETIME_MS);
}

/** Rejects when the phone cannot store the file or open its share sheet. */
export async function shareFile(file: {
  name: string;
  blob: Blob;
}): Promise<'shared' | 'downloaded' | 'dismissed'> {
  if (!Capacitor.isNativePlatform()) {
    download(file.name, file.blob);
    return 'downloaded';
  }
  const [{ Directory, Filesystem }, { Share }] = await Promise.all([
    import('@capacitor/filesystem'),
    import('@capacitor/share'),
  ]);
  // As base64 and not as text, which would drop the byte order mark that Excel needs for Hindi.
  const { uri } = await Filesystem.writeFile({
    directory: Directory.Cache,
    path: file.name.replace(/[/\\]/g, '-'),
    data: await toBase64(file.blob),
  });
  try {
    await Share.share({ title: file.name, files: [uri] });
    return 'shared';
  } catch (error) {
    if (isDismissal(error)) return 'dismissed';
    throw error;
  }
}
