// Replaces @dr.pogodin/react-native-fs, with the platform differences of its native code.
import './base64ModuleDouble';
import { Buffer } from 'node:buffer';
import { posix } from 'node:path';
import { Platform } from 'react-native';

export const DocumentDirectoryPath = '/container/Documents';
export const CachesDirectoryPath = '/container/Caches';

export const disk = {
  files: new Map<string, Buffer>(),
  directories: new Set<string>(),
  canOpenFiles: true,
};

export function resetDisk() {
  disk.files.clear();
  disk.directories = new Set([DocumentDirectoryPath, CachesDirectoryPath]);
  disk.canOpenFiles = true;
}

export function putFile(path: string, text: string) {
  disk.files.set(path, Buffer.from(text));
}

export function getFile(path: string) {
  const content = disk.files.get(path);
  if (content === undefined) {
    throw new Error(`ENOENT: no file at ${path}`);
  }
  return content;
}

function writeFile(path: string, content: Buffer) {
  if (!disk.directories.has(posix.dirname(path))) {
    throw new Error(`ENOENT: no parent directory for ${path}`);
  }
  disk.files.set(path, content);
}

function listPaths() {
  return [...disk.files.keys(), ...disk.directories];
}

export async function exists(path: string) {
  return listPaths().includes(path);
}

async function requirePath(path: string) {
  if (!(await exists(path))) {
    throw new Error(`ENOENT: nothing at ${path}`);
  }
}

export async function stat(path: string) {
  return { size: getFile(path).length };
}

export async function mkdir(path: string) {
  for (let directory = path; directory !== '/'; directory = posix.dirname(directory)) {
    disk.directories.add(directory);
  }
}

export async function readdir(path: string) {
  await requirePath(path);
  return listPaths()
    .filter(entryPath => posix.dirname(entryPath) === path)
    .map(entryPath => posix.basename(entryPath));
}

export async function unlink(path: string) {
  await requirePath(path);
  for (const entryPath of listPaths().filter(entry => `${entry}/`.startsWith(`${path}/`))) {
    disk.files.delete(entryPath);
    disk.directories.delete(entryPath);
  }
}

export async function appendFile(path: string, content: string, encoding = 'utf8') {
  if (disk.canOpenFiles) {
    const initialContent = disk.files.get(path) ?? Buffer.alloc(0);
    writeFile(path, Buffer.concat([initialContent, Buffer.from(content, encoding)]));
  } else if (Platform.OS === 'android') {
    throw new Error(`ENOENT: cannot open ${path}`);
  }
}

export async function read(path: string, length: number, position: number, encoding = 'utf8') {
  const content = getFile(path);
  if (Platform.OS === 'android' && length > 0 && position >= content.length) {
    throw new Error('read returned -1');
  }
  const endPosition = Platform.OS === 'ios' && length === 0 ? content.length : position + length;
  return content.subarray(position, endPosition).toString(encoding);
}

export async function copyFile(sourcePath: string, destinationPath: string) {
  if (Platform.OS === 'ios' && disk.files.has(destinationPath)) {
    throw new Error(`${destinationPath} already exists`);
  }
  writeFile(destinationPath, getFile(sourcePath));
}

export async function moveFile(sourcePath: string, destinationPath: string) {
  await copyFile(sourcePath, destinationPath);
  disk.files.delete(sourcePath);
}
