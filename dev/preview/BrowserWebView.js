import { useEffect } from "react";

/** A parent page cannot see where a cross-origin frame navigates, so the fake checkout page posts its next URL. */
export function BrowserWebView({ source, onLoadEnd, onShouldStartLoadWithRequest }) {
  useEffect(() => {
    const handleMessage = ({ data }) =>
      data.navigationUrl && onShouldStartLoadWithRequest?.({ url: data.navigationUrl });
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, [onShouldStartLoadWithRequest]);

  return <iframe src={source.uri} onLoad={onLoadEnd} style={{ flex: 1, border: 0 }} />;
}
