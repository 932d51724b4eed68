import { useOutboxEntries } from "../../hooks/useOutbox.js";
import { Card } from "../base/index.js";
import { OutboxEntryStatus } from "../outbox/OutboxEntryStatus.js";

/** Shown above the list, because the assignment of a rejected submission may have been deleted. */
export function RejectedSubmissions() {
  return useOutboxEntries("submission")
    .filter((entry) => entry.errorCode !== null)
    .map((entry) => (
      <Card key={entry.id} title={entry.payload.title}>
        <OutboxEntryStatus entry={entry} />
      </Card>
    ));
}
