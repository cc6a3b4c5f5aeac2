import { original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import { isLiving } from '../../../core/records';
import { createAccountSlice } from './accountSlice';

// Entries and moments stay in the database, and are read a page at a time.
const HELD_TYPES = [
  'vision',
  'photo',
  'note',
  'milestone',
  'action',
  'completion',
  'skip',
  'setting',
];

const emptyTables = () => Object.fromEntries(HELD_TYPES.map((type) => [type, {}]));

export const recordsSlice = createAccountSlice({
  name: 'records',
  initialState: { ...emptyTables(), standings: {} },
  reducers: {
    workingSetRead(state, { payload: { records, standings } }) {
      const tables = emptyTables();
      for (const record of records) tables[record.type][record.id] = record;
      // What hasn't changed keeps its identity, and so isn't drawn again.
      return copyWithStructuralSharing(original(state), { ...tables, standings });
    },
    recordsEdited(state, { payload: { records, standings } }) {
      for (const record of records.filter(({ type }) => HELD_TYPES.includes(type))) {
        if (isLiving(record)) state[record.type][record.id] = record;
        else delete state[record.type][record.id];
      }
      Object.assign(state.standings, standings);
    },
  },
});

export const { workingSetRead, recordsEdited } = recordsSlice.actions;
