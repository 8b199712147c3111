import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import noop from 'lodash/noop';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { checksumOf, readHead, splitEntry } from './entryFormat';

/** Raise it when the shape of anything kept changes: older copies are then read afresh. */
const COPY_VERSION = 1;

/**
 * One user's texts on this device, by name. Nothing here rejects: what is missing or damaged reads
 * as undefined, and what cannot be written leaves the last good text in place.
 */
export class DeviceCopy {
  private readonly prefix: string;
  private readonly unwritten = new Map<string, () => string>();
  private readonly writing = new Set<string>();
  private readonly checksums = new Map<string, number>();
  private changes: Promise<void> = Promise.resolve();
  private removals: Promise<void> = Promise.resolve();
  private closed = false;

  constructor(
    private readonly storage: AsyncStorage,
    readonly userId: string,
  ) {
    this.prefix = `copy/${COPY_VERSION}/${userId}/`;
  }

  async read(name: string): Promise<string | undefined> {
    await this.removals;
    if (this.closed) return undefined;
    const unwritten = this.unwritten.get(name);
    if (unwritten) return unwritten();
    const text = await this.readStored(name).catch(() => undefined);
    return this.closed ? undefined : text;
  }

  /** `text` is called when the write's turn comes, so a burst of changes is serialised once. */
  write(name: string, text: () => string): void {
    this.unwritten.set(name, text);
    if (!this.writing.has(name)) void this.writeLatest(name);
  }

  remove(unwanted: (name: string) => boolean): Promise<void> {
    for (const name of this.unwritten.keys()) if (unwanted(name)) this.unwritten.delete(name);
    this.removals = this.inTurn(async () => {
      const own = (await this.storage.getAllKeys()).filter(key => key.startsWith(this.prefix));
      const keys = own.filter(key => unwanted(this.nameOf(key)));
      for (const key of keys) this.checksums.delete(this.nameOf(key));
      await this.storage.removeMany(keys);
    });
    return this.removals;
  }

  async namesStartingWith(start: string): Promise<string[]> {
    await this.removals;
    const keys = await this.storage.getAllKeys().catch(() => []);
    const stored = keys.filter(key => key.startsWith(this.storageKeyOf('head', start)));
    const unwritten = [...this.unwritten.keys()].filter(name => name.startsWith(start));
    return [...new Set([...stored.map(key => this.nameOf(key)), ...unwritten])];
  }

  /** Of the names with this start, leaves those that were saved last. */
  async trim(start: string, most: number): Promise<void> {
    const names = await this.namesStartingWith(start);
    if (names.length <= most) return;
    const heads = await this.storage
      .getMany(names.map(name => this.storageKeyOf('head', name)))
      .catch(() => undefined);
    const byAge = sortBy(
      names,
      name => readHead(heads?.[this.storageKeyOf('head', name)])?.savedAt ?? 0,
    );
    const oldest = new Set(byAge.slice(0, -most));
    await this.remove(name => oldest.has(name) && !this.unwritten.has(name));
  }

  /** Removes the copies of other users and of other versions. */
  removeOtherCopies(): Promise<void> {
    return this.inTurn(async () => {
      const copies = (await this.storage.getAllKeys()).filter(key => key.startsWith('copy/'));
      await this.storage.removeMany(copies.filter(key => !key.startsWith(this.prefix)));
    });
  }

  /** Resolves once no write is under way, and none can follow. */
  close(): Promise<void> {
    this.closed = true;
    this.unwritten.clear();
    return this.changes;
  }

  private storageKeyOf(part: number | 'head', name: string): string {
    return `${this.prefix}${part}/${name}`;
  }

  private nameOf(key: string): string {
    return key.slice(key.indexOf('/', this.prefix.length) + 1);
  }

  private inTurn(change: () => Promise<void>): Promise<void> {
    return (this.changes = this.changes
      .then(() => (this.closed ? undefined : change()))
      .catch(noop));
  }

  private async readStored(name: string): Promise<string | undefined> {
    // Nearly every entry has one part, and so takes one trip to storage.
    const first = await this.storage.getMany([
      this.storageKeyOf('head', name),
      this.storageKeyOf(0, name),
    ]);
    const head = readHead(first[this.storageKeyOf('head', name)]);
    if (!head) return undefined;
    const keys = range(head.parts).map(part => this.storageKeyOf(part, name));
    const rest = head.parts > 1 ? await this.storage.getMany(keys.slice(1)) : {};
    const text = keys.map(key => first[key] ?? rest[key]).join('');
    if (checksumOf(text) !== head.checksum) return void this.checksums.delete(name);
    // A large catalog that the server then confirms need not be written again.
    if (head.parts > 1 && !this.checksums.has(name)) this.checksums.set(name, head.checksum);
    return text;
  }

  private async writeLatest(name: string): Promise<void> {
    this.writing.add(name);
    while (this.unwritten.has(name) && !this.closed) {
      let parts = 0;
      const { removals } = this;
      await this.inTurn(async () => {
        // A removal has queued behind this turn, and would take a newer text with it.
        if (removals !== this.removals) return;
        const text = this.unwritten.get(name);
        try {
          if (text) parts = await this.store(name, text());
        } finally {
          if (this.unwritten.get(name) === text) this.unwritten.delete(name);
        }
      });
      // A large catalog changes with every order, so the bigger an entry, the longer it rests.
      if (parts > 1) await new Promise(resolve => setTimeout(resolve, parts * 1_000));
    }
    this.writing.delete(name);
  }

  /** Returns how many parts it wrote. */
  private async store(name: string, text: string): Promise<number> {
    const { head, parts } = splitEntry(text, Date.now());
    if (this.checksums.get(name) === head.checksum) return 0;
    const entries = parts.map((part, index) => [this.storageKeyOf(index, name), part] as const);
    const headKey = this.storageKeyOf('head', name);
    const partsBefore = readHead(await this.storage.getItem(headKey))?.parts ?? 0;
    await this.storage.setMany({ ...Object.fromEntries(entries), [headKey]: JSON.stringify(head) });
    this.checksums.set(name, head.checksum);
    const spare = range(parts.length, partsBefore, 1).map(part => this.storageKeyOf(part, name));
    if (spare.length > 0) await this.storage.removeMany(spare);
    return parts.length;
  }
}
