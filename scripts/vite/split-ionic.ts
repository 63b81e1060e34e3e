// @ionic/react is one module that imports every component, and a bundler never divides a module:
// the first screen would carry whatever any screen uses. So each export that the rest of that
// module does not need becomes a module of its own, free to travel with a lazy page.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { type ESTree, normalizePath, parseSync, type Plugin } from 'vite';

const PACKAGE = '@ionic/react';
const PREFIX = '\0ionic-react/';
const INDEX = `${PREFIX}index`;
const SHARED = `${PREFIX}shared`;
const IONIC_COMPONENT = /@ionic\/core\/components\/.+\.js$/;

type Statement = ESTree.Program['body'][number];

function declaredName(statement: Statement): string | undefined {
  if (statement.type === 'FunctionDeclaration' || statement.type === 'ClassDeclaration') {
    return statement.id?.name;
  }
  const id = statement.type === 'VariableDeclaration' ? statement.declarations[0]?.id : undefined;
  return id?.type === 'Identifier' ? id.name : undefined;
}

/** Errs towards too many: a name that is only a property or a local costs an unused import. */
function namesIn(node: unknown, names = new Set<string>()): Set<string> {
  if (typeof node !== 'object' || node === null) return names;
  if ('type' in node && node.type === 'Identifier' && 'name' in node) names.add(String(node.name));
  for (const child of Object.values(node)) namesIn(child, names);
  return names;
}

function splitModule(source: string): Map<string, string> {
  const { body } = parseSync('index.js', source).program;
  const text = (node: Statement): string =>
    // Ionic's factories only build a component, but not all of their calls are marked so.
    source.slice(node.start, node.end).replace(/^const \w+ = (?=create\w+\()/, '$&/*@__PURE__*/ ');
  const statements = body.map((node) => ({ node, name: declaredName(node), uses: namesIn(node) }));
  const imports = statements.filter(({ node }) => node.type === 'ImportDeclaration');
  const exports = statements.filter(({ node }) => node.type === 'ExportNamedDeclaration');
  const code = statements.filter((each) => !imports.includes(each) && !exports.includes(each));

  const leaves = code.filter(
    ({ name }) => name && !code.some((other) => other.name !== name && other.uses.has(name)),
  );
  const shared = code.filter((each) => !leaves.includes(each));
  const sharedNames = shared.flatMap(({ name }) => name ?? []);

  const moduleOf = (parts: typeof code): string => {
    const isUsed = (name: string): boolean => parts.some(({ uses }) => uses.has(name));
    const needed = imports.filter(
      ({ node }) =>
        node.type === 'ImportDeclaration' &&
        node.specifiers.some(({ local }) => isUsed(local.name)),
    );
    return [...needed, ...parts].map(({ node }) => text(node)).join('\n');
  };
  const importShared = (names: string[]): string => `import { ${names} } from '${SHARED}';`;

  const modules = new Map([[SHARED, `${moduleOf(shared)}\nexport { ${sharedNames} };`]]);
  const index = [importShared(sharedNames)];
  for (const leaf of leaves) {
    const helpers = importShared(sharedNames.filter((name) => leaf.uses.has(name)));
    modules.set(PREFIX + leaf.name, `${helpers}\n${moduleOf([leaf])}\nexport { ${leaf.name} };`);
    index.push(`import { ${leaf.name} } from '${PREFIX}${leaf.name}';`);
  }
  return modules.set(INDEX, [...index, moduleOf(exports)].join('\n'));
}

export function splitIonic(): Plugin {
  const entry = normalizePath(createRequire(import.meta.url).resolve(PACKAGE));
  let modules: Map<string, string>;
  return {
    name: 'split-ionic',
    apply: 'build',
    enforce: 'pre',
    buildStart() {
      modules = splitModule(readFileSync(entry, 'utf8'));
    },
    async resolveId(id, importer) {
      if (id === PACKAGE) return { id: INDEX, moduleSideEffects: false };
      if (id.startsWith(PREFIX)) return { id, moduleSideEffects: false };
      return importer?.startsWith(PREFIX) ? this.resolve(id, entry) : null;
    },
    load: (id) => modules.get(id),
    transform: {
      // A component does nothing until its defineCustomElement is called.
      filter: { id: IONIC_COMPONENT },
      handler: () => ({ moduleSideEffects: false }),
    },
  };
}
