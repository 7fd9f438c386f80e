export const systemClock = { now: () => new Date() };

/** The instant `milliseconds` after `instant`, or before it when negative. */
export const after = (instant, milliseconds) => new Date(instant.getTime() + milliseconds);
