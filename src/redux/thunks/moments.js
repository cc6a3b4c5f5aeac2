import { put, saveEdited } from '../../../core/changes';
import { hasMoment } from '../../db/moments';
import { selectMilestone, selectStanding } from '../selectors/plan';
import { edit, stillThere } from './edit';

export const saveMoment = (id, original, fields) =>
  edit(() => saveEdited(original, fields, { type: 'moment', id }));

export const addToScrapbook = (milestoneId) =>
  edit(async ({ state, sql, today, newId }) => {
    if (await hasMoment(sql, milestoneId)) return [];
    const { title, visionId } = stillThere(selectMilestone(state, milestoneId));
    const occurredOn = selectStanding(state, milestoneId).achieved?.on ?? today;
    return [put({ type: 'moment', id: newId(), title, occurredOn, visionId, milestoneId })];
  });
