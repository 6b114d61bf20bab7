/**
 * Builds the deployable server into `dist/`, or into the directory given as the first argument. The output holds the
 * bundled workspaces, their resource directories, and a manifest and lock file for the packages that they import.
 */
import { existsSync } from 'node:fs';
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { isBuiltin } from 'node:module';
import { join, relative, resolve } from 'node:path';
import { mapValues, pick } from 'es-toolkit/object';
import { build, type Metafile } from 'esbuild';
import rootManifest from '../../package.json' with { type: 'json' };
import serverManifest from '../package.json' with { type: 'json' };
import { resourceDirectories } from '../src/resource-directories';
import { selectLockedPackages, type LockedPackages } from './locked-packages';

const repositoryDirectory = resolve(import.meta.dirname, '../..');
const defaultOutputDirectory = join(repositoryDirectory, 'server/dist');
const outputDirectory = resolve(process.argv[2] ?? defaultOutputDirectory);

function listImportedPackages({ outputs }: Metafile): string[] {
  const imports = Object.values(outputs).flatMap((output) => output.imports);
  const specifiers = imports.filter(({ external, path }) => external && !isBuiltin(path)).map(({ path }) => path);
  return specifiers.map((specifier) => specifier.split('/', specifier.startsWith('@') ? 2 : 1).join('/')).sort();
}

async function writeJsonFile(fileName: string, value: object): Promise<void> {
  await writeFile(join(outputDirectory, fileName), `${JSON.stringify(value, null, 2)}\n`);
}

if (outputDirectory === defaultOutputDirectory) await rm(outputDirectory, { recursive: true, force: true });

const { metafile } = await build({
  absWorkingDir: repositoryDirectory,
  entryPoints: { main: 'server/src/main.ts', admin: 'server/src/admin/main.ts' },
  outdir: join(outputDirectory, 'server/bin'),
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(serverManifest.dependencies).filter((name) => !name.startsWith('@ironweek/')),
  metafile: true,
});

for (const directory of Object.values(resourceDirectories).filter(existsSync)) {
  await cp(directory, join(outputDirectory, relative(repositoryDirectory, directory)), { recursive: true });
}

const lockFile = await readFile(join(repositoryDirectory, 'package-lock.json'), 'utf8');
const { packages } = JSON.parse(lockFile) as { packages: LockedPackages };
const packageNames = listImportedPackages(metafile);
const lockedPackages = selectLockedPackages(packages, 'server', packageNames);
const manifest = {
  name: 'ironweek-server',
  version: serverManifest.version,
  private: true,
  type: 'module',
  engines: rootManifest.engines,
  scripts: mapValues(pick(serverManifest.scripts, ['start', 'admin']), (script) => script.replace('dist/', '')),
  dependencies: Object.fromEntries(packageNames.map((name) => [name, lockedPackages[`node_modules/${name}`]?.version])),
};
await writeJsonFile('package.json', manifest);
await writeJsonFile('package-lock.json', {
  name: manifest.name,
  lockfileVersion: 3,
  packages: { '': manifest, ...lockedPackages },
});
console.log(`Built the server in ${outputDirectory}`);
