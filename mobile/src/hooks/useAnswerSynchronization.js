export function useAnswerSynchronization() {}
