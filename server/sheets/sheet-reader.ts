// The entry file of the process that `readFile` starts. It ends when its parent does.
import type { ProblemCode, Refusal } from '../../domain/problems';
import type { Sheet } from '../../domain/sheets/sheet';
import { parseFile } from './parse-file';

export type ReaderReply = { sheets: Sheet[] } | { refused: ProblemCode };

process.on('message', async (bytes: Buffer) => {
  const reply: ReaderReply = await parseFile(bytes).then(
    (sheets) => ({ sheets }),
    (refusal: Refusal) => ({ refused: refusal.code }),
  );
  process.send?.(reply);
});
