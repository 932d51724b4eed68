import { Redirect, useLocalSearchParams } from "expo-router";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useDownload, useDownloads } from "../../hooks/video/useDownloads.js";
import { Screen } from "../base/index.js";
import { MediaTitle } from "./MediaTitle.js";
import { MediaViewer } from "./MediaViewer.js";

/** One complete download. It asks the server for nothing. */
export function DownloadScreen() {
  const { formatDay } = useTranslation();
  const downloads = useDownloads();
  const download = useDownload(useLocalSearchParams().downloadId);
  if (download?.status !== "complete") {
    return downloads && <Redirect href="/downloads" />;
  }
  return (
    <Screen title={download.groupName} subtitle={formatDay(download.date)} hasOfflineBanner={false}>
      <MediaTitle title={download.title} />
      <MediaViewer item={download} />
    </Screen>
  );
}
