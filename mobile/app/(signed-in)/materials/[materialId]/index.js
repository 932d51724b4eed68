export { MaterialScreen as default } from "../../../../src/components/materials/MaterialScreen.js";
