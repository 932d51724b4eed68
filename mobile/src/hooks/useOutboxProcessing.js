export function useOutboxProcessing() {}
