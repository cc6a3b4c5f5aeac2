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

const deletionKeyOf = (user) => `deleting.${user.googleSub}`;

const removeCopyOf = (userId, { sqlite, files }) =>
  Promise.allSettled([sqlite.remove(databaseNameOf(userId)), files.photosOf(userId).removeAll()]);

/** A deletion whose reply was lost has gone through if the same person now has a new account. */
async function finishDeletion(user, services) {
  const deletedId = await services.storage.getItem(deletionKeyOf(user));
  if (deletedId && deletedId !== user.id) await removeCopyOf(deletedId, services);
  await services.storage.removeItem(deletionKeyOf(user));
}

/** Leaves the database and its queue on the device, for when this user returns. */
const closeAccount =
  (notice) =>
  async (dispatch, getState, { current, secrets, reminders, images, files }) => {
    const { account } = current;
    const { user } = getState().session;
    current.account = null;
    account?.stopWatchers?.();
    account?.api.disconnect();
    await Promise.allSettled([
      account?.db.close(),
      user && secrets.remove(tokenKeyOf(user.id)),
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

export const signIn = () => async (dispatch, getState, services) => {
  const { google, server, secrets, clock } = services;
  const idToken = await google.requestIdToken();
  if (!idToken) return;
  const { token, user, entitlement } = await server.signIn(idToken);
  await finishDeletion(user, services);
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
  };

export const deleteAccount = () => async (dispatch, getState, services) => {
  const { user } = getState().session;
  await services.storage.setItem(deletionKeyOf(user), user.id);
  await services.current.account.api.deleteAccount();
  await dispatch(closeAccount('accountDeleted'));
  await removeCopyOf(user.id, services);
  await services.storage.removeItem(deletionKeyOf(user));
};
