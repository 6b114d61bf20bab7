import { posix } from 'node:path';

interface LockedPackage {
  version: string;
  dependencies?: Record<string, string>;
  optionalDependencies?: Record<string, string>;
  peerDependencies?: Record<string, string>;
  peerDependenciesMeta?: Record<string, { optional?: boolean }>;
}

/** The `packages` of a package-lock.json, keyed by installation path. */
export type LockedPackages = Record<string, LockedPackage>;

function listRequiredNames(entry: LockedPackage): string[] {
  const peerNames = Object.keys(entry.peerDependencies ?? {}).filter(
    (name) => !entry.peerDependenciesMeta?.[name]?.optional,
  );
  return [...Object.keys({ ...entry.dependencies, ...entry.optionalDependencies }), ...peerNames];
}

/** Selects `names` and their transitive dependencies, at the paths they have when `workspace` is installed alone. */
export function selectLockedPackages(packages: LockedPackages, workspace: string, names: string[]): LockedPackages {
  const selectedPackages: LockedPackages = {};

  function selectPackage(name: string, directory: string): void {
    const path = posix.join(directory, 'node_modules', name);
    const entry = packages[path];
    if (!entry) {
      if (directory !== '.') selectPackage(name, posix.dirname(directory));
      return;
    }
    const standalonePath = path.slice(path.indexOf('node_modules/'));
    if (selectedPackages[standalonePath] === entry) return;
    if (selectedPackages[standalonePath]) throw new Error(`${workspace} needs two versions of ${standalonePath}`);
    selectedPackages[standalonePath] = entry;
    for (const requiredName of listRequiredNames(entry)) selectPackage(requiredName, path);
  }

  for (const name of names) selectPackage(name, workspace);
  return selectedPackages;
}
