import { createApi } from '@reduxjs/toolkit/query/react';
import { sampleDays } from '../../core/chart';
import { LAST_DAY, weekOf } from '../../core/days';
import { boundsOf, insightsFor } from '../../core/insights';
import { forecastBaseDay } from '../../core/outlook';
import { countFinishedTasks, daySetsFrom, finishedTasksOf, logPage } from '../db/history';
import { hasMoment, momentsPage } from '../db/moments';
import { waitingPhotos } from '../db/photoFiles';
import { countQueued } from '../db/queue';
import { standingsOn } from '../db/standings';
import { selectPlan, selectStanding } from './selectors/plan';

const LOG_PAGE = 20;
const MOMENTS_PAGE = 10;

async function readDatabase(work, { extra, getState }) {
  try {
    return { data: await extra.current.account.db.run((sql) => work(sql, getState())) };
  } catch (error) {
    return { error: error.message };
  }
}

/** What screens read from the database, beyond the working set. Each `query` gives the work to run. */
export const queries = createApi({
  reducerPath: 'queries',
  baseQuery: readDatabase,
  tagTypes: ['Records', 'Unsent'],
  endpoints: (build) => ({
    milestoneHistory: build.query({
      providesTags: ['Records'],
      query: (id) => async (sql, state) => {
        const standing = selectStanding(state, id);
        const days = standing.day ? [forecastBaseDay(standing), ...sampleDays(standing)] : [];
        const [forecastBase = null, ...samples] = await standingsOn(sql, id, days);
        return {
          forecastBase,
          samples,
          finishedTaskCount: await countFinishedTasks(sql, id),
          hasMoment: await hasMoment(sql, id),
        };
      },
    }),

    finishedTasks: build.query({
      providesTags: ['Records'],
      query:
        ({ milestoneId, limit }) =>
        (sql) =>
          finishedTasksOf(sql, milestoneId, limit),
    }),

    log: build.infiniteQuery({
      providesTags: ['Records'],
      infiniteQueryOptions: {
        initialPageParam: LAST_DAY,
        getNextPageParam: (page) => (page.length < LOG_PAGE ? undefined : page.at(-1).entry.date),
      },
      query:
        ({ queryArg, pageParam }) =>
        (sql) =>
          logPage(sql, queryArg, { before: pageParam, size: LOG_PAGE }),
    }),

    moments: build.infiniteQuery({
      providesTags: ['Records'],
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (page, pages) =>
          page.length < MOMENTS_PAGE ? undefined : pages.length * MOMENTS_PAGE,
      },
      query:
        ({ pageParam }) =>
        (sql) =>
          momentsPage(sql, { offset: pageParam, size: MOMENTS_PAGE }),
    }),

    insights: build.query({
      providesTags: ['Records'],
      query:
        ({ window, today }) =>
        async (sql, state) => {
          const { first } = boundsOf(window, today);
          const history = await daySetsFrom(sql, first && weekOf(first));
          return { window, ...insightsFor({ window, today, history, plan: selectPlan(state) }) };
        },
    }),

    // The one query that asks the app store instead.
    plans: build.query({
      queryFn: (_, { extra }) =>
        extra.billing.plans(extra.current.account.userId).then(
          (data) => ({ data }),
          ({ reason }) => ({ error: { reason } }),
        ),
    }),

    waitingPhotos: build.query({ providesTags: ['Records', 'Unsent'], query: () => waitingPhotos }),

    unsentCount: build.query({
      providesTags: ['Records', 'Unsent'],
      query: () => async (sql) =>
        (await countQueued(sql)) + Object.keys(await waitingPhotos(sql)).length,
    }),
  }),
});

export const refreshQueries = (tag) => queries.util.invalidateTags([tag]);
