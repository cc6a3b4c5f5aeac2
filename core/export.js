import { lineageOf } from './bench.js';
import { actionRow, milestoneRow, progressEntryRow, row, visionRow } from './exportRows.js';
import { compareEntries, movesProgress, openingStanding, standingAfter } from './progress.js';
import { settingsFrom } from './settings.js';

const EXPORT_VERSION = 1;

async function collect(source, type, belongs = () => true) {
  const byId = {};
  await source.eachPage(type, (page) =>
    page.filter(belongs).forEach((record) => (byId[record.id] = record)),
  );
  return byId;
}

/** A day's entries can only be ordered together, so a page's last day waits for the next page. */
async function eachPageInOrder(source, milestoneId, visit) {
  let waiting = [];
  await source.eachEntryPage(milestoneId, (page) => {
    const entries = [...waiting, ...page].sort(compareEntries);
    const lastDay = entries.at(-1).date;
    waiting = entries.filter((entry) => entry.date === lastDay);
    return visit(entries.filter((entry) => entry.date !== lastDay));
  });
  await visit(waiting);
}

/**
 * Writes an account as JSON, a page at a time, so that memory doesn't grow with its history.
 * `source.eachPage(type, visit)` hands over the living records of a type, and
 * `source.eachEntryPage(milestoneId, visit)` a milestone's completions and entries, by day.
 * No page is empty.
 */
export async function writeExport({
  source,
  user,
  entitlement,
  now,
  write,
  uploadStateOf = () => 'uploaded',
}) {
  const list = async (name, fill) => {
    let separator = '\n';
    await write(`,\n"${name}": [`);
    await fill(async (rows) => {
      if (rows.length === 0) return;
      await write(separator + rows.map((one) => JSON.stringify(one)).join(',\n'));
      separator = ',\n';
    });
    await write('\n]');
  };
  const listType = (name, type, belongs, toRow = row) =>
    list(name, (add) =>
      source.eachPage(type, (page) => add(page.filter(belongs).map((record) => toRow(record)))),
    );
  const listKnown = (name, byId, toRow) => list(name, (add) => add(Object.values(byId).map(toRow)));

  const settings = settingsFrom(Object.values(await collect(source, 'setting')));
  const visions = await collect(source, 'vision');
  const hasVision = (record) => record.visionId in visions;
  const milestones = await collect(source, 'milestone', hasVision);
  const hasMilestone = (record) => record.milestoneId in milestones;
  const actions = await collect(source, 'action', hasMilestone);

  const head = {
    format: 'furlong-export',
    version: EXPORT_VERSION,
    exportedAt: new Date(now).toISOString(),
    user: { ...user, ...settings },
    entitlement: entitlement && { userId: user.id, ...entitlement },
  };
  await write(JSON.stringify(head).slice(0, -1));

  await listKnown('visions', visions, (vision) => visionRow(vision, user.id));
  await listType('visionPhotos', 'photo', hasVision, (photo) =>
    row(photo, { uploadState: uploadStateOf(photo.storagePath) }),
  );
  await listType('inspirationNotes', 'note', hasVision);

  const standings = {};
  await list('progressEntries', async (add) => {
    for (const milestone of Object.values(milestones)) {
      const advance = (entry) => {
        const before = standings[milestone.id] ?? openingStanding(milestone);
        standings[milestone.id] = standingAfter(milestone, before, entry);
        return progressEntryRow(entry, before, standings[milestone.id]);
      };
      await eachPageInOrder(source, milestone.id, (entries) =>
        add(entries.filter(movesProgress).map(advance)),
      );
    }
  });
  await listKnown('milestones', milestones, (milestone) =>
    milestoneRow(milestone, visions[milestone.visionId], standings[milestone.id]),
  );

  const completed = new Set();
  await listType('completions', 'completion', hasMilestone, (completion) => {
    completed.add(completion.actionId);
    return row(completion);
  });
  await listKnown('actions', actions, (action) =>
    actionRow(lineageOf(action, { milestones, visions }), completed.has(action.id)),
  );
  await listType('skips', 'skip', (skip) => skip.actionId in actions);

  await listType('moments', 'moment', Boolean, (moment) =>
    row(moment, {
      userId: user.id,
      visionId: hasVision(moment) ? moment.visionId : null,
      milestoneId: hasMilestone(moment) ? moment.milestoneId : null,
    }),
  );
  await write('}\n');
}
