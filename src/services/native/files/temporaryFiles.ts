import { fromByteArray, toByteArray } from 'base64-js';
import uniqueId from 'lodash/uniqueId';
import BlobUtil from 'react-native-blob-util';

const { fs } = BlobUtil;

// On Android, react-native-share may hand out files from the cache directory.
const FOLDER = 'cropmark-files';
const ROOT = `${fs.dirs.CacheDir}/${FOLDER}`;
// On Android, react-native-image-picker leaves working copies there too.
const IMAGE_PICKER_PREFIX = 'rn_image_picker_lib_temp_';
const LIFETIME_MS = 24 * 60 * 60 * 1000;
// A name holds 255 bytes, and a character takes up to four.
const NAME_CHARACTERS = 63;

function safeName(name: string): string {
  const characters = [...name.replace(/[/\\:*?"<>|%#\p{Cc}]/gu, '_').replace(/^\.+|^$/, '_')];
  // Cutting from the middle keeps the extension.
  characters.splice(NAME_CHARACTERS - 12, characters.length - NAME_CHARACTERS);
  return characters.join('');
}

async function removeEntries(folder: string, unwanted: (name: string) => boolean): Promise<void> {
  const names = await fs.ls(folder);
  await Promise.all(names.filter(unwanted).map(name => fs.unlink(`${folder}/${name}`)));
}

/** What a routine clean-up misses goes with the next one, or at sign-out. */
function inBackground(cleanUp: Promise<void>): void {
  cleanUp.catch(() => undefined);
}

/** A folder for each file lets it keep the name that people will see. */
async function newPath(name: string): Promise<string> {
  const folder = `${ROOT}/${Date.now()}-${uniqueId()}`;
  await fs.mkdir(folder);
  inBackground(removeEntries(ROOT, made => Date.now() - parseInt(made, 10) > LIFETIME_MS));
  return `${folder}/${safeName(name)}`;
}

export function uriOf(path: string): string {
  return `file://${encodeURI(path)}`;
}

export async function writeTemporaryFile(name: string, bytes: Uint8Array): Promise<string> {
  const path = await newPath(name);
  await fs.writeFile(path, fromByteArray(bytes), 'base64');
  return path;
}

/** Moves a picker's private copy to where it will be cleaned up. */
export async function adoptTemporaryFile(uri: string): Promise<string> {
  const path = await newPath('picked');
  await fs.mv(decodeURIComponent(uri.replace(/^file:\/+/, '/')), path);
  return path;
}

export async function readTemporaryFile(path: string): Promise<Uint8Array> {
  return toByteArray(String(await fs.readFile(path, 'base64')));
}

export async function sizeOf(path: string): Promise<number> {
  return Number((await fs.stat(path)).size);
}

export function discardTemporaryFile(path: string): void {
  inBackground(fs.unlink(path.slice(0, path.lastIndexOf('/'))));
}

export function wipeTemporaryFiles(): Promise<void> {
  return removeEntries(
    fs.dirs.CacheDir,
    name => name === FOLDER || name.startsWith(IMAGE_PICKER_PREFIX),
  );
}
