import { dayAt } from '../../core/days';
import { sampleAccount } from '../data/sampleAccount';
import { services } from './services';
import { switches } from './switches';

/** Does something as the same user on another device, then lets the app find out. */
async function fromElsewhere(work) {
  const { token, user, entitlement } = await services.server.signIn(
    await services.google.requestIdToken(),
  );
  const api = services.server.connect(token, () => {});
  const subscribe = async (status) => {
    await services.billing.setStatus(user.id, status);
    await api.postReceipt(await services.billing.status(user.id));
  };
  await work({ api, entitlement, subscribe });
  await api.endSession();
  switches.set({});
}

export const loadSampleData = () =>
  fromElsewhere(async ({ api, entitlement, subscribe }) => {
    if (!entitlement) await subscribe('trialing');
    await api.push(sampleAccount(dayAt(services.clock.now(), services.clock.zone())));
  });

export const expireSubscription = () => fromElsewhere(({ subscribe }) => subscribe('expired'));
