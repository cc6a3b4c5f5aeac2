const AFTER_EDIT_MS = 1_000;
const WHILE_IDLE_MS = 30_000;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 5 * 60_000;

// The jitter keeps devices from returning all at once after an outage.
const retryDelay = (failures) =>
  Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (0.5 + Math.random() / 2);

/** Decides when `attempt` runs, one at a time. It resolves to whether it succeeded. */
export function createScheduler(attempt) {
  let timer;
  let failures = 0;
  let hasEdits = false;
  let stopped = false;
  let running = Promise.resolve();
  let waiting = null;

  function runIn(delay) {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(now, delay);
  }

  async function run() {
    waiting = null;
    if (stopped) return;
    clearTimeout(timer);
    hasEdits = false;
    failures = (await attempt()) ? 0 : failures + 1;
    if (failures > 0) runIn(retryDelay(failures));
    else runIn(hasEdits ? AFTER_EDIT_MS : WHILE_IDLE_MS);
  }

  /** A round under way may have missed the reason for this call, so one more follows it. */
  function now() {
    waiting ??= running = running.then(run);
    return waiting;
  }

  return {
    now,
    soon() {
      hasEdits = true;
      if (failures === 0) runIn(AFTER_EDIT_MS);
    },
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
