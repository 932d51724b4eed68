import { createStore } from "zustand";

/** If storage fails, the only effect is that the first child is selected after a restart. */
export function createSelectedChildStore({ storage }) {
  const record = storage.openRecord("selectedChildId");
  const store = createStore(() => ({ childId: null, selectChild }));

  function selectChild(childId) {
    store.setState({ childId });
    record.writeValue(childId).catch(console.warn);
  }

  function restoreChild(childId) {
    if (childId !== null && store.getState().childId === null) {
      store.setState({ childId });
    }
  }

  record.readValue().then(restoreChild, console.warn);
  return store;
}
