import { useLocalSearchParams } from "expo-router";
import { MaterialForm } from "./MaterialForm.js";

export function NewMaterialScreen() {
  const { courseId, subject } = useLocalSearchParams();
  return <MaterialForm material={{ courseId, subject }} />;
}
