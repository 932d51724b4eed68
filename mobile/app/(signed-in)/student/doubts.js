export { StudentDoubtsScreen as default } from "../../../src/components/doubts/StudentDoubtsScreen.js";
