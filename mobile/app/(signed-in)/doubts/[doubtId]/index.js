export { DoubtScreen as default } from "../../../../src/components/doubts/DoubtScreen.js";
