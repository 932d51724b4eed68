export const mediaAdapters = {};
