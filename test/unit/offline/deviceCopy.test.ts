import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DeviceCopy } from '../../../src/common/offline/DeviceCopy';

/** Like Android's: UTF-8, and at most 2 MB an entry. */
function phoneStorage() {
  const disk = new Map<string, string>();
  const storage = {
    disk,
    full: false,
    getItem: async (key: string) => disk.get(key) ?? null,
    getMany: async (keys: string[]) =>
      Object.fromEntries(keys.map(key => [key, disk.get(key) ?? null])),
    getAllKeys: async () => [...disk.keys()],
    removeMany: async (keys: string[]) => keys.forEach(key => disk.delete(key)),
    async setMany(entries: Record<string, string>) {
      const tooBig = Object.values(entries).some(text => Buffer.byteLength(text) > 2_000_000);
      if (storage.full || tooBig) throw new Error('No room');
      for (const [key, text] of Object.entries(entries)) disk.set(key, String(Buffer.from(text)));
    },
    copyOf: (userId: string) => new DeviceCopy(storage as any, userId),
    async save(name: string, text: string, userId = 'maya') {
      storage.copyOf(userId).write(name, () => text);
      await new Promise(resolve => setTimeout(resolve, 2));
    },
    read: (name: string, userId = 'maya') => storage.copyOf(userId).read(name),
  };
  return storage;
}

test('a text larger than one entry comes back whole, and leaves no parts when it shrinks', async () => {
  const storage = phoneStorage();
  const text = `a${'🖨'.repeat(700_000)}`;
  await storage.save('catalog', text);
  expect((await storage.read('catalog')) === text).toBe(true);
  await storage.save('catalog', 'small');
  expect(storage.disk.size).toBe(2);
});

test('a damaged entry reads as missing or as itself, never as something else', async () => {
  const damage = fc.record({ entry: fc.nat(1), at: fc.nat(), cut: fc.nat(9), put: fc.string() });
  await fc.assert(
    fc.asyncProperty(fc.json(), damage, async (text, { entry, at, cut, put }) => {
      const storage = phoneStorage();
      await storage.save('orders', text);
      const [key, stored] = [...storage.disk][entry];
      const start = at % stored.length;
      storage.disk.set(key, stored.slice(0, start) + put + stored.slice(start + cut));
      expect([undefined, text]).toContain(await storage.read('orders'));
    }),
  );
});

test('a full disk leaves the last good text', async () => {
  const storage = phoneStorage();
  await storage.save('cart', 'before');
  storage.full = true;
  await storage.save('cart', 'after');
  expect(await storage.read('cart')).toBe('before');
});

test('a copy is its user’s alone, and takes nothing once closed', async () => {
  const storage = phoneStorage();
  await storage.save('cart', 'hers');
  const next = storage.copyOf('daniel');
  expect(await next.read('cart')).toBeUndefined();

  await next.removeOtherCopies();
  next.write('cart', () => 'queued');
  await next.close();
  next.write('orders', () => 'late');
  await next.close();
  expect(storage.disk.size).toBe(0);
});

test('what is being removed cannot be read meanwhile', async () => {
  const storage = phoneStorage();
  await storage.save('orders', 'everyone’s');
  const copy = storage.copyOf('maya');
  void copy.remove(() => true);
  expect(await copy.read('orders')).toBeUndefined();
});

test('trimming drops the oldest of one kind', async () => {
  const storage = phoneStorage();
  for (const name of ['orders/x', 'order/c', 'order/a', 'order/b']) await storage.save(name, name);
  const copy = storage.copyOf('maya');
  await copy.trim('order/', 2);
  expect(await copy.namesStartingWith('')).toEqual(['orders/x', 'order/a', 'order/b']);
});
