import { sweepPhotoFiles } from '../thunks/photos';
import { watchDay } from './watchDay';
import { watchEntitlement } from './watchEntitlement';
import { watchInstallation } from './watchInstallation';
import { watchReminders } from './watchReminders';
import { watchSync } from './watchSync';

const WATCHERS = [watchDay, watchSync, watchEntitlement, watchReminders, watchInstallation];

/** Starts all that happens by itself while an account is open. Each watcher gives what stops it. */
export const startWatchers = () => (dispatch) => {
  dispatch(sweepPhotoFiles()).catch(console.warn);
  const stops = WATCHERS.flatMap((watcher) => dispatch(watcher()));
  return () => stops.forEach((stop) => stop());
};
