import { saveEdited } from '../../../core/changes';
import { newVision, saveList } from '../../../core/visions';
import { selectVisionList } from '../selectors/plan';
import { edit } from './edit';

/** `original` is the `{vision, photos, notes}` that the editor opened with. */
export const saveVision = (id, original, { photos, notes, ...fields }) =>
  edit(({ state }) => [
    ...saveEdited(original.vision, fields, newVision(id, selectVisionList(state))),
    ...saveList('photo', id, original.photos, photos),
    ...saveList(
      'note',
      id,
      original.notes,
      notes.filter((note) => note.text),
    ),
  ]);
