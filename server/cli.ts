#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { runCommand } from './startup/commands';
import type { SimulatorKit } from './startup/simulator';

const loadSandbox = (): Promise<SimulatorKit> => import('../sandbox/kit');

// The same folder from server/cli.ts and from dist/cli.js.
const builtAppDir = fileURLToPath(new URL('../dist/app', import.meta.url));

try {
  await runCommand(process.argv.slice(2), { builtAppDir, loadSandbox });
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
