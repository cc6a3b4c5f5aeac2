import { useState } from 'react';
import { describeFailure } from '../i18n/describe';

/** For a button that waits on something. `work` may resolve to a message; a failure becomes one. */
export function useAttempt(fallback) {
  const [{ busy, message }, setState] = useState({ busy: false });

  async function attempt(work) {
    setState({ busy: true });
    setState({
      busy: false,
      message: await work().catch((error) => describeFailure(error, fallback)),
    });
  }

  return { attempt, busy, message };
}
