export { ReopenDoubtScreen as default } from "../../../../src/components/doubts/ReopenDoubtScreen.js";
