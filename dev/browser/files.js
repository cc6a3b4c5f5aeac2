import { del, delMany, get, keys, set } from 'idb-keyval';
import { failIfDiskFull } from './switches';

const blobAt = async (uri) => (await fetch(uri)).blob();

function photosOf(userId) {
  const keyOf = (id) => `${userId}/${id}`;
  return {
    async keep(id, uri) {
      await failIfDiskFull();
      await set(keyOf(id), await blobAt(uri));
    },
    async uriOf(id) {
      const blob = await get(keyOf(id));
      return blob ? URL.createObjectURL(blob) : null;
    },
    formPartOf: (id) => get(keyOf(id)),
    remove: (id) => del(keyOf(id)),
    removeAll: async () => delMany((await keys()).filter((key) => key.startsWith(keyOf('')))),
  };
}

async function shareJson(name, fill) {
  const parts = [];
  await fill((text) => parts.push(text));
  await failIfDiskFull();
  const href = URL.createObjectURL(new Blob(parts, { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

/** Photos live in IndexedDB, and sharing is a download. */
export const files = {
  photosOf,
  shareJson,
  removeExports: async () => {},
  sizeOf: async (uri) => (await blobAt(uri)).size,
};
