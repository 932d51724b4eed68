export const systemClock = {
  getTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
};
