// Loaded ahead of a process, to put its clock out by the milliseconds in the file at CLOCK_FILE.
import { readFileSync } from 'node:fs';

const RealDate = Date;
const now = () => RealDate.now() + Number(readFileSync(process.env.CLOCK_FILE, 'utf8'));

globalThis.Date = new Proxy(RealDate, {
  construct: (_, args) => new RealDate(...(args.length > 0 ? args : [now()])),
  get: (_, name) => (name === 'now' ? now : RealDate[name]),
});
