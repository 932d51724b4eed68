export { NewMaterialScreen as default } from "../../../src/components/materials/NewMaterialScreen.js";
