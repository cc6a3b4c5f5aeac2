import { combineReducers, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { queries } from './queries';
import { calendarSlice } from './slices/calendar';
import { deviceSlice } from './slices/device';
import { recordsSlice } from './slices/records';
import { sessionSlice } from './slices/session';
import { syncSlice } from './slices/sync';
import { openAccount } from './thunks/account';

/** Builds the store, and opens the account of whoever was signed in. */
export function createStore(services) {
  // `current.account` holds the signed-in user's open database, API client and photo folder.
  const extra = { ...services, current: { account: null } };

  const store = configureStore({
    reducer: combineReducers({
      session: persistReducer(
        { key: 'session', storage: services.storage, blacklist: ['notice'], timeout: 0 },
        sessionSlice.reducer,
      ),
      records: recordsSlice.reducer,
      calendar: calendarSlice.reducer,
      device: deviceSlice.reducer,
      sync: syncSlice.reducer,
      [queries.reducerPath]: queries.reducer,
    }),
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: extra }, serializableCheck: false, immutableCheck: false })
        .prepend(createListenerMiddleware().middleware)
        .concat(queries.middleware),
  });

  persistStore(store, null, () => store.dispatch(openAccount()));
  return store;
}
