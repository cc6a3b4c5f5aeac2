import { ApiError } from '../errors.js';

const PAGE_RECORDS = 5000;
const PAGE_BYTES = 4 * 1024 * 1024;
const START = '0.start';

// A cursor is a sequence number with the token of the push that took it.
const tokenOf = (seq) =>
  `(SELECT token::text FROM pushes WHERE user_id = $1 AND last_seq >= ${seq} ORDER BY last_seq LIMIT 1)`;

// One statement, so that the page and its cursor come from one snapshot. A page is a range of
// numbers, not a LIMIT, for which the planner may sort the whole account.
const PAGE = `
  WITH first AS (
    SELECT seq FROM records WHERE user_id = $1 AND seq > $2 ORDER BY seq LIMIT 1
  ), next AS (
    SELECT seq, body, sum(octet_length(body)) OVER (ORDER BY seq ROWS UNBOUNDED PRECEDING) AS bytes
    FROM records WHERE user_id = $1 AND seq > $2 AND seq < (TABLE first) + ${PAGE_RECORDS}
  ), page AS (
    SELECT string_agg(body, ',') AS changes, max(seq) AS seq FROM next WHERE bytes <= ${PAGE_BYTES}
  )
  SELECT changes, ${tokenOf('$2')} AS since_token, seq || '.' || ${tokenOf('seq')} AS cursor,
    coalesce(seq < (SELECT last_seq FROM users WHERE id = $1), false) AS more
  FROM page`;

const unknownCursor = () =>
  new ApiError(409, 'unknown_cursor', "This cursor isn't from this database. Pull from the start.");

/** The reply's text. The records are stored as JSON, so they are joined and never parsed. */
export async function pullAsJson(sql, userId, given) {
  const since = String(given || START);
  const [, seq, token] = since.match(/^(\d{1,15})\.([\w-]+)$/) ?? [];
  if (!seq) throw unknownCursor();

  const {
    rows: [page],
  } = await sql.query(PAGE, [userId, seq]);
  if (since !== START && page.since_token !== token) throw unknownCursor();

  const rest = JSON.stringify({
    cursor: page.cursor ?? since,
    more: page.more,
    serverTime: Date.now(),
  });
  return `{"changes":[${page.changes ?? ''}],${rest.slice(1)}`;
}
