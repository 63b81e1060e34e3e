import { existsSync, readdirSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';

function firstExisting(folders: string[], names: string[]): string | undefined {
  return names
    .flatMap((name) => folders.map((folder) => join(folder, name)))
    .find((path) => existsSync(path));
}

const pathFolders = (): string[] => (process.env.PATH ?? '').split(delimiter);

export function findChromium(): string | undefined {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  return process.env.CHROMIUM_PATH ?? firstExisting(pathFolders(), names);
}

// Debian keeps the server's programs off the PATH, in a folder for each version.
const DEBIAN_POSTGRES = '/usr/lib/postgresql';

/** The folder that holds `initdb` and `postgres`. */
export function findPostgres(): string | undefined {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES).toReversed() : [];
  const folders = versions.map((version) => join(DEBIAN_POSTGRES, version, 'bin'));
  const initdb = firstExisting([...pathFolders(), ...folders], ['initdb']);
  return initdb && dirname(initdb);
}
