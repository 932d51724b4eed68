export function registerQuestionImportRoutes() {}
