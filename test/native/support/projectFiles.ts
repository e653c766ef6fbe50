import { readFileSync } from 'node:fs';
import path from 'node:path';

export function resolveProjectPath(relativePath: string) {
  return path.join(__dirname, '../../..', relativePath);
}

export function readProjectFile(relativePath: string) {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}
