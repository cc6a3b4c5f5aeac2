import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const exportsFolder = () => new Directory(Paths.cache, 'exports');

function removeIfThere(entry) {
  if (entry.exists) entry.delete();
}

// Only ids are stored, since iOS moves the app's folder when it updates.
function photosOf(userId) {
  const folder = new Directory(Paths.document, 'photos', userId);
  const fileOf = (id) => new File(folder, `${id}.jpg`);
  return {
    async keep(id, uri) {
      folder.create({ intermediates: true, idempotent: true });
      await new File(uri).move(fileOf(id));
    },
    uriOf: async (id) => (fileOf(id).exists ? fileOf(id).uri : null),
    formPartOf: async (id) => ({ uri: fileOf(id).uri, name: `${id}.jpg`, type: 'image/jpeg' }),
    remove: async (id) => removeIfThere(fileOf(id)),
    removeAll: async () => removeIfThere(folder),
  };
}

async function shareJson(name, fill) {
  removeIfThere(exportsFolder());
  const file = new File(exportsFolder(), name);
  file.create({ intermediates: true });
  await fill((text) => file.write(text, { append: true }));
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

export const files = {
  photosOf,
  shareJson,
  removeExports: async () => removeIfThere(exportsFolder()),
  sizeOf: async (uri) => new File(uri).size,
};
