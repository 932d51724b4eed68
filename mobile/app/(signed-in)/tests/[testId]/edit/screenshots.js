export { ScreenshotsScreen as default } from "../../../../../src/components/questionEditor/ScreenshotsScreen.js";
