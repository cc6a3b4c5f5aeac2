import { createSelector } from '@reduxjs/toolkit';
import { isBenched, lineageOf } from '../../../core/bench';
import { sortMilestones } from '../../../core/milestones';
import { byAge, bySortOrder } from '../../../core/order';
import { meanPercent, progressOf } from '../../../core/progress';
import { settingsFrom } from '../../../core/settings';

// A device never deletes the children of a deleted record. It hides them, here.
const withLivingParent = (key) => (children, parents) =>
  Object.fromEntries(Object.entries(children).filter(([, child]) => child[key] in parents));

const givenId = (_, id) => id;

export const selectVisions = (state) => state.records.vision;

const selectStandings = (state) => state.records.standings;

export const selectMilestones = createSelector(
  [(state) => state.records.milestone, selectVisions],
  withLivingParent('visionId'),
);

export const selectActions = createSelector(
  [(state) => state.records.action, selectMilestones],
  withLivingParent('milestoneId'),
);

export const selectPlan = createSelector(
  [selectVisions, selectMilestones, selectActions, selectStandings],
  (visions, milestones, actions, standings) => ({ visions, milestones, actions, standings }),
);

export const selectVision = (state, id) => selectVisions(state)[id];

export const selectMilestone = (state, id) => selectMilestones(state)[id];

export const selectAction = (state, id) => selectActions(state)[id];

export const selectStanding = (state, milestoneId) => selectStandings(state)[milestoneId];

/** A milestone with its vision, its standing and its ring's figures; null once it is deleted. */
export function selectMilestoneView(state, id) {
  const milestone = selectMilestone(state, id);
  if (!milestone) return null;
  const vision = selectVision(state, milestone.visionId);
  const standing = selectStanding(state, id);
  return {
    milestone,
    vision,
    standing,
    benched: isBenched(milestone, vision),
    ...progressOf(milestone, standing),
  };
}

export const selectVisionList = createSelector([selectVisions], (visions) =>
  Object.values(visions).sort(bySortOrder),
);

export const selectActiveVisions = createSelector([selectVisionList], (visions) =>
  visions.filter((vision) => !isBenched(vision)),
);

export const selectMilestoneList = createSelector(
  [selectMilestones, selectStandings],
  (milestones, standings) => sortMilestones(Object.values(milestones), standings),
);

export const selectActiveMilestones = createSelector(
  [selectMilestoneList, selectVisions],
  (milestones, visions) =>
    milestones.filter((milestone) => !isBenched(milestone, visions[milestone.visionId])),
);

export const selectMilestonesOf = createSelector(
  [selectMilestoneList, givenId],
  (milestones, visionId) => milestones.filter((milestone) => milestone.visionId === visionId),
);

/** The milestone that a new action goes under, unless the user picks another. */
export function selectLikeliestMilestoneId(state) {
  const active = selectActiveMilestones(state);
  return (active.find(({ id }) => id === state.device.lastMilestoneId) ?? active[0])?.id ?? null;
}

export const selectVisionProgress = createSelector(
  [selectMilestonesOf, selectStandings],
  (milestones, standings) => {
    const counted = milestones.filter((milestone) => !isBenched(milestone));
    return { milestoneCount: counted.length, percent: meanPercent(counted, standings) ?? 0 };
  },
);

export const selectActionList = createSelector([selectActions], (actions) =>
  Object.values(actions).sort(bySortOrder),
);

export const selectActiveActions = createSelector(
  [selectActionList, selectMilestones, selectVisions],
  (actions, milestones, visions) =>
    actions.filter((action) => !isBenched(...lineageOf(action, { milestones, visions }))),
);

export const selectActionsOf = createSelector([selectActionList, givenId], (actions, milestoneId) =>
  actions.filter((action) => action.milestoneId === milestoneId),
);

export const selectRunningHabitsOf = createSelector([selectActionsOf], (actions) =>
  actions.filter((action) => action.kind === 'habit' && !isBenched(action)),
);

const listOfVision = (type) =>
  createSelector([(state) => state.records[type], givenId], (records, visionId) =>
    Object.values(records)
      .filter((record) => record.visionId === visionId)
      .sort((a, b) => a.position - b.position || byAge(a, b)),
  );

export const selectPhotosOf = listOfVision('photo');

export const selectNotesOf = listOfVision('note');

/** A moment's links are resolved when read, so it loses them, and only them, with a deleted vision. */
export function selectLinksOf(state, moment) {
  const milestone = selectMilestone(state, moment.milestoneId);
  return { milestone, vision: selectVision(state, milestone?.visionId ?? moment.visionId) };
}

export const selectSettings = createSelector([(state) => state.records.setting], (settings) =>
  settingsFrom(Object.values(settings)),
);
