import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { Cron } from 'croner';

export const EVERY_FEW_SECONDS = '*/5 * * * * *';
export const EVERY_MINUTE = '0 * * * * *';
export const EVERY_HOUR = '0 7 * * * *';

/** Repeats `step` while it reports work done. Requests get their turn in between. */
export async function inBatches(context, step) {
  while (!context.stopping.aborted && (await step())) await yieldToRequests();
}

/** Runs `step` on each item in the same way. */
export function forEachInTurn(context, items, step) {
  const waiting = items.values();
  return inBatches(context, async () => {
    const { done, value } = waiting.next();
    if (!done) await step(value);
    return !done;
  });
}

/**
 * A job is `{run, schedule}`. It finds its own due work in the database, so it is safe to run at
 * any time and in any number of processes. Returns a function that waits for the runs to stop.
 */
export function scheduleJobs(context, jobs) {
  const running = new Set();
  const crons = jobs.map(
    ({ run, schedule }) =>
      new Cron(schedule, { protect: true }, async () => {
        const attempt = run(context).catch((error) =>
          context.log.error({ err: error, job: run.name }, 'A job failed, and will run again'),
        );
        running.add(attempt);
        await attempt;
        running.delete(attempt);
      }),
  );
  return async () => {
    for (const cron of crons) cron.stop();
    await Promise.all(running);
  };
}
