import { toIsoDate } from "../../mobile/src/i18n/dates.js";

export function BrowserDateTimePicker({ mode, value, onValueChange }) {
  const parts = { date: toIsoDate(value), time: value.toTimeString().slice(0, 5) };

  function handleChange(event) {
    if (event.target.value) {
      const { date, time } = { ...parts, [mode]: event.target.value };
      onValueChange(event, new Date(`${date}T${time}`));
    }
  }

  return <input type={mode} defaultValue={parts[mode]} onChange={handleChange} style={{ padding: 12, fontSize: 16 }} />;
}
