export { RecordingScreen as default } from "../../../../src/components/video/RecordingScreen.js";
