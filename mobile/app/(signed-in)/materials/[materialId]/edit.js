export { EditMaterialScreen as default } from "../../../../src/components/materials/EditMaterialScreen.js";
