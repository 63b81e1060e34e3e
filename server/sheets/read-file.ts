// A process rather than a thread, since a thread that runs out of memory can take the server with it.
import { type ChildProcess, fork } from 'node:child_process';
import { extname } from 'node:path';
import pLimit from 'p-limit';
import { Refusal } from '../../domain/problems';
import type { Sheet } from '../../domain/sheets/sheet';
import type { ReaderReply } from './sheet-reader';

const MAX_HEAP_MB = 512;
const MAX_READ_MS = 20_000;
/** Long enough for the merchant's next try to find the reader running. */
const IDLE_MS = 60_000;
/** Each holds up to 10 MB while it waits. */
const MAX_WAITING_FILES = 10;

// The build puts the reader beside this file's chunk.
const EXTENSION = extname(import.meta.url);
const READER = new URL(`sheet-reader${EXTENSION}`, import.meta.url);

const inTurn = pLimit(1);
let idle: { reader: ChildProcess; timer: NodeJS.Timeout } | undefined;

function takeReader(): ChildProcess {
  const kept = idle;
  idle = undefined;
  clearTimeout(kept?.timer);
  if (kept?.reader.connected) return kept.reader;

  const loader = EXTENSION === '.ts' ? ['--import', import.meta.resolve('tsx')] : [];
  const reader = fork(READER, {
    execArgv: [...loader, `--max-old-space-size=${MAX_HEAP_MB}`],
    // It reads strangers' files, so it is given none of our keys.
    env: { TZ: 'UTC' },
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  reader.unref();
  reader.channel?.unref();
  return reader;
}

function keepReader(reader: ChildProcess): void {
  const timer = setTimeout(() => {
    idle = undefined;
    reader.kill();
  }, IDLE_MS).unref();
  idle = { reader, timer };
}

async function askReader(bytes: Buffer, maxMs: number): Promise<ReaderReply> {
  const reader = takeReader();
  let deadline: NodeJS.Timeout | undefined;
  try {
    return await new Promise<ReaderReply>((resolve, reject) => {
      deadline = setTimeout(() => {
        reader.kill('SIGKILL');
        resolve({ refused: 'file_too_slow' });
      }, maxMs);
      reader.once('message', (reply: ReaderReply) => {
        keepReader(reader);
        resolve(reply);
      });
      reader.once('exit', (code, signal) => {
        // V8 aborts at the cap on its heap.
        if (signal === 'SIGABRT' || code === 134) resolve({ refused: 'file_unpacks_too_large' });
        else reject(new Error(`The sheet reader ended with ${signal ?? code}`));
      });
      reader.on('error', reject);
      reader.send(bytes);
    });
  } finally {
    clearTimeout(deadline);
    reader.removeAllListeners('exit').removeAllListeners('message');
    if (idle) reader.removeAllListeners('error');
  }
}

/** The file's tabs, read under a cap on memory and time while other requests are served. */
export async function readFile(bytes: Buffer, maxMs: number = MAX_READ_MS): Promise<Sheet[]> {
  if (inTurn.pendingCount >= MAX_WAITING_FILES) throw new Refusal('too_many_requests');
  const reply = await inTurn(() => askReader(bytes, maxMs));
  if ('refused' in reply) throw new Refusal(reply.refused, 'file');
  return reply.sheets;
}
