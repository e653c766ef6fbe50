import type { ReportInputs } from './reportInputs';

/** Two names of 4-byte characters and a suffix stay below the usual limit of 255 bytes. */
const MAX_NAME_CHARACTER_COUNT = 26;

function sanitizeName(name: string): string {
  const words = name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return Array.from(words.join('-')).slice(0, MAX_NAME_CHARACTER_COUNT).join('').replace(/-$/, '');
}

/** Keeps only the letters and digits of the project and lot names. `suffix` has the extension. */
export function createFileName(
  { project, lot }: Pick<ReportInputs, 'project' | 'lot'>,
  suffix: string,
): string {
  return [sanitizeName(project.name), sanitizeName(lot.name), suffix]
    .filter(part => part !== '')
    .join('_');
}
