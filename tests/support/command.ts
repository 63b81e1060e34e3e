import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

const ROOT = resolve(import.meta.dirname, '../..');

/**
 * Only `env` reaches the process, so no setting of the developer's shell does. CLI_PATH, there or in
 * the shell, names a built command to run in place of the source.
 */
export function spawnCommand(args: string[], env: Record<string, string | number>) {
  const { PATH, TMPDIR } = process.env;
  const CLI_PATH = String(env.CLI_PATH ?? process.env.CLI_PATH ?? '');
  const entry = CLI_PATH ? [resolve(CLI_PATH)] : ['--import', 'tsx', 'server/cli.ts'];
  const child = spawn(process.execPath, [...entry, ...args], {
    cwd: ROOT,
    env: { PATH, TMPDIR, PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const printed = { stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr'] as const) {
    child[stream].setEncoding('utf8').on('data', (text) => (printed[stream] += text));
  }
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  const exited = once(child, 'close').then(([code]) => {
    process.off('exit', kill);
    return code as number | null;
  });
  return { child, printed, exited };
}

/** Runs `upi-autopay` to its end. */
export async function runCommand(args: string[], env: Record<string, string | number> = {}) {
  const { printed, exited } = spawnCommand(args, env);
  return { code: await exited, ...printed };
}

/** Starts `serve`, `worker` or `sandbox`, and waits until it says that it is ready. */
export async function startCommand(args: string[], env: Record<string, string | number>) {
  const { child, printed, exited } = spawnCommand(args, env);
  const output = () => printed.stdout + printed.stderr;
  const readyLine = await new Promise<string>((ready, fail) => {
    child.stdout.on('data', function look() {
      const line = /^.* is ready\b.*\n/m.exec(printed.stdout)?.[0];
      if (!line) return;
      child.stdout.off('data', look);
      ready(line);
    });
    void exited.then((code) => fail(new Error(`${args[0]} ended with ${code}:\n${output()}`)));
  });

  return {
    pid: child.pid!,
    /** Empty for a worker. */
    url: /http:\S+/.exec(readyLine)?.[0] ?? '',
    output,
    exited,
    /** Gives the exit code, or null where the signal ended the process. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
