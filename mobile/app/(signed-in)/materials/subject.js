export { SubjectMaterialsScreen as default } from "../../../src/components/materials/SubjectMaterialsScreen.js";
