import { useLocalSearchParams } from "expo-router";
import { NewMaterialForm } from "./MaterialForm.js";

export function NewMaterialScreen() {
  const { courseId, subject } = useLocalSearchParams();
  return <NewMaterialForm courseId={courseId} subject={subject} />;
}
