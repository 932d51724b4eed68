export { TestEditorScreen as default } from "../../../../../src/components/testEditor/TestEditorScreen.js";
