/** The source of every instant that a rule depends on. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
