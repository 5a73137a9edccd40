/** The source of the current time. All code takes it from one of these. */
export type Clock = () => Date;

export const systemClock: Clock = () => new Date();
