import { v4 } from 'uuid';
import { MAX_PUSH_RECORDS, mergePush } from '../../core/merge.js';
import { isLiving, parentIdOf, tombstoneOf } from '../../core/records.js';

const refusal = (status, code) => Object.assign(new Error(code), { status, code, reason: code });

const overTheWire = (value) => JSON.parse(JSON.stringify(value));

/** One account's two sync routes, with no database behind them. */
export function createMemoryAccount({ now = Date.now, pageSize = 1000 } = {}) {
  // A change's place in the log is its sequence number, and its token is the cursor after it.
  let log = [];
  let latest = new Map();

  function store(record) {
    log.push({ record, token: v4() });
    latest.set(record.id, record);
  }

  function buryChildrenOf(parent) {
    for (const child of [...latest.values()].filter((record) => parentIdOf(record) === parent.id)) {
      store(tombstoneOf(child, child.updatedAt, now()));
      buryChildrenOf(child);
    }
  }

  return {
    async push(changes) {
      if (changes.length > MAX_PUSH_RECORDS) throw refusal(413, 'too_large');
      const find = (ids) => ids.map((id) => latest.get(id)).filter(Boolean);
      const { accepted, refused } = await mergePush(overTheWire(changes), {
        find,
        room: Infinity,
        now: now(),
      });
      accepted.forEach(store);
      accepted.filter((record) => !isLiving(record)).forEach(buryChildrenOf);
      return { refused, serverTime: now() };
    },

    async pull(since) {
      const from = log.findIndex(({ token }) => token === since) + 1;
      if (since && from === 0) throw refusal(409, 'unknown_cursor');
      const unseen = log.slice(from).filter(({ record }) => latest.get(record.id) === record);
      const page = unseen.slice(0, pageSize);
      const changes = overTheWire(page.map(({ record }) => record));
      return {
        changes,
        cursor: page.at(-1)?.token ?? since,
        more: unseen.length > pageSize,
        serverTime: now(),
      };
    },

    records: () => [...latest.values()],

    /** Gives the function that restores this backup. */
    backUp() {
      const backup = [...log];
      return () => {
        log = [...backup];
        latest = new Map(log.map(({ record }) => [record.id, record]));
      };
    },
  };
}

export function createMemoryServer(options) {
  const accounts = new Map();

  function accountOf(name) {
    if (!accounts.has(name)) {
      const user = { id: v4(), googleSub: name, displayName: name };
      accounts.set(name, {
        ...createMemoryAccount(options),
        user,
        entitlement: { status: 'active' },
        photos: new Set(),
      });
    }
    return accounts.get(name);
  }

  return { accountOf, refusal };
}
