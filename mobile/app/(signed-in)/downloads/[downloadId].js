export { DownloadScreen as default } from "../../../src/components/downloads/DownloadScreen.js";
