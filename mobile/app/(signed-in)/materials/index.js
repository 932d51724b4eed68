export { MaterialsScreen as default } from "../../../src/components/materials/MaterialsScreen.js";
