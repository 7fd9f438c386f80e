// Two kinds of event, both bound to a transaction. `emit` lets an earlier domain tell later ones
// of a change. `broadcast` reaches the sockets of every process, and only if the change commits.
const CHANNEL = 'live';

/** `listeners` is a list of `{eventName: async (tx, payload) => {}}`, one for each domain. */
export function createTransactions({ db, clock }, listeners) {
  return (work) =>
    db.transaction(async (queries) => {
      const messages = [];
      const tx = {
        ...queries,
        now: clock.now(),
        broadcast: (message) => messages.push(JSON.stringify(message)),
        async emit(name, payload) {
          for (const domain of listeners) await domain[name]?.(tx, payload);
        },
      };
      const result = await work(tx);
      if (messages.length > 0) {
        await tx.query(`SELECT pg_notify('${CHANNEL}', message) FROM unnest($1::text[]) message`, [
          messages,
        ]);
      }
      return result;
    });
}

export const receiveBroadcasts = (db, { onMessage, onListening }) =>
  db.listen(CHANNEL, { onMessage: (payload) => onMessage(JSON.parse(payload)), onListening });
