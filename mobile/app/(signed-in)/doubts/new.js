export { NewDoubtScreen as default } from "../../../src/components/doubts/NewDoubtScreen.js";
