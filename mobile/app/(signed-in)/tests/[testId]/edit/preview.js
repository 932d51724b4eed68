export { TestPreviewScreen as default } from "../../../../../src/components/testEditor/TestPreviewScreen.js";
