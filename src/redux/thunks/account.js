import { dayAt } from '../../../core/days';
import { databaseNameOf, openDatabase } from '../../db/connection';
import { readDeviceValues } from '../../db/device';
import { signedOut } from '../events';
import { queries } from '../queries';
import { accountFailedToOpen, accountOpened } from '../slices/device';
import { signedIn } from '../slices/session';
import { startWatchers } from '../watchers/startWatchers';
import { refreshToday } from './calendar';
import { reread } from './workingSet';

const tokenKeyOf = (userId) => `token.${userId}`;

/** Leaves the database and its queue on the device, for when this user returns. */
const closeAccount =
  (notice) =>
  async (dispatch, getState, { current, secrets, reminders, images, files }) => {
    const { account } = current;
    if (!account) return;
    current.account = null;
    account.stopWatchers?.();
    account.api.disconnect();
    await Promise.allSettled([
      account.db.close(),
      secrets.remove(tokenKeyOf(account.userId)),
      reminders.replaceAll([]),
      images.clearCache(),
      files.removeExports(),
    ]);
    dispatch(signedOut(notice));
  };

export const openAccount =
  () =>
  async (dispatch, getState, { current, secrets, sqlite, server, files, clock }) => {
    const userId = getState().session.user?.id;
    if (!userId) return;
    try {
      const [token, db] = await Promise.all([
        secrets.get(tokenKeyOf(userId)),
        current.account?.db ?? openDatabase(sqlite, userId),
      ]);
      const endSession = () => dispatch(closeAccount('sessionEnded'));
      current.account = {
        userId,
        db,
        api: server.connect(token, endSession),
        photos: files.photosOf(userId),
      };
      if (!token) return await endSession();

      await dispatch(reread({ today: dayAt(clock.now(), clock.zone()) }));
      await dispatch(refreshToday());
      dispatch(accountOpened(await db.run(readDeviceValues)));
      current.account.stopWatchers = dispatch(startWatchers());
    } catch (error) {
      dispatch(accountFailedToOpen(error.message));
    }
  };

export const signIn =
  () =>
  async (dispatch, getState, { google, server, secrets, clock }) => {
    const idToken = await google.requestIdToken();
    if (!idToken) return;
    const { token, user, entitlement } = await server.signIn(idToken);
    await secrets.set(tokenKeyOf(user.id), token);
    dispatch(queries.util.resetApiState());
    dispatch(signedIn({ user, entitlement, confirmedAt: clock.now() }));
    await dispatch(openAccount());
  };

export const signOut =
  () =>
  async (dispatch, getState, { current }) => {
    // Signing out works offline too: the token leaves the device, and the session lapses unused.
    current.account?.api.endSession().catch(() => {});
    await dispatch(closeAccount());
    dispatch(signedOut());
  };

export const deleteAccount =
  () =>
  async (dispatch, getState, { current, sqlite }) => {
    const { api, photos, userId } = current.account;
    await api.deleteAccount();
    await dispatch(closeAccount());
    await Promise.all([sqlite.remove(databaseNameOf(userId)), photos.removeAll()]);
    dispatch(signedOut('accountDeleted'));
  };
