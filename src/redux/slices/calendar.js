import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from '../events';

export const calendarSlice = createSlice({
  name: 'calendar',
  // `shownDay` is null while Today shows today, so that it follows when the day turns.
  initialState: { today: null, zone: null, shownDay: null },
  reducers: {
    dayTurned: (_, { payload: { today, zone } }) => ({ today, zone, shownDay: null }),
    dayShown(state, { payload: day }) {
      state.shownDay = day === state.today ? null : day;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, (state) => ({ ...state, shownDay: null })),
});

export const { dayTurned, dayShown } = calendarSlice.actions;
