import { setUploadState, waitingPhotos } from '../db/photoFiles';

const REFUSALS = [400, 413, 415];

export async function uploadPhotos({ db, api, photos, setAside, on }) {
  const mark = async (id, state) => {
    await db.run((sql) => setUploadState(sql, id, state));
    on.upload();
  };

  for (const id of Object.keys(await db.run(waitingPhotos))) {
    if (setAside().includes(id) || !(await photos.uriOf(id))) continue;
    try {
      await api.uploadPhoto(id, await photos.formPartOf(id));
      await mark(id, 'uploaded');
    } catch (error) {
      await mark(id, 'failed');
      if (!REFUSALS.includes(error.status)) throw error;
      on.refused({ type: 'photo', id }, error.message);
    }
  }
}
