import { QueryBoundary, Screen } from "../base/index.js";

/** For `children(data)` that is a whole screen, such as a form: shows the state of `query` until its data arrives. */
export function QueryScreen({ title, query, children }) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      <QueryBoundary query={query} />
    </Screen>
  );
}
