export const systemClock = { getTime: () => Date.now() };
