import { fileURLToPath } from 'node:url';

function resolveDirectory(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

/** Directories that the server reads at run time. The build copies each to the same path relative to the bundle. */
export const resourceDirectories = {
  migrations: resolveDirectory('../migrations'),
  catalogData: resolveDirectory('../../catalog/data'),
  catalogGenerated: resolveDirectory('../../catalog/generated'),
};
