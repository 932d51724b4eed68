export { useBatches } from "./batches.api.js";
