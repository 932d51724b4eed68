import { useStore } from "zustand";
import { useApp } from "../../hooks/useApp.js";
import { ChipGroup } from "./Chips.js";

// Each language is named in its own script.
const LANGUAGE_OPTIONS = [
  { value: "en", label: "English" },
  { value: "hi", label: "हिन्दी" },
];

export function LanguagePicker() {
  const { language, setLanguage } = useStore(useApp().languageStore);
  return <ChipGroup options={LANGUAGE_OPTIONS} value={language} onChange={setLanguage} />;
}
