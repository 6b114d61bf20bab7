import { nameSchema } from '../common/field-schemas';

/** Returns `name`, numbered when a routine already has it, and shortened as far as the number requires. */
export function createUniqueName(name: string, routines: readonly { name: string }[]): string {
  const usedNames = new Set(routines.map((routine) => routine.name));
  const baseCharacters = [...name.replace(/ \(\d+\)$/, '')];
  let uniqueName = name;
  for (let copyNumber = 2; usedNames.has(uniqueName); copyNumber++) {
    const buildName = () => `${baseCharacters.join('')} (${copyNumber})`;
    while (!nameSchema.safeParse(buildName()).success) baseCharacters.pop();
    uniqueName = buildName();
  }
  return uniqueName;
}

export function sortRoutines<Named extends { name: string }>(routines: Iterable<Named>): Named[] {
  return [...routines].sort((left, right) => left.name.localeCompare(right.name));
}
