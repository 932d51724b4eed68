// Every FFmpeg command line. Constant options are written as one string each, as on a command line.

const SAMPLE_RATE = 48_000;
const FRAME_RATE = 15;
const FRAME_SIZES = { landscape: { width: 854, height: 480 }, portrait: { width: 480, height: 854 } };
const BACKGROUND_COLOR = "0x0F172A";

export const PCM_BYTES_PER_MS = (SAMPLE_RATE / 1000) * 2;

function splitOptions(text) {
  return text.trim().split(/\s+/);
}

const PCM_FORMAT = splitOptions(`-f s16le -ar ${SAMPLE_RATE} -ac 1`);
const SKIP_INPUT_ANALYSIS = splitOptions("-probesize 32 -analyzeduration 0");
const LOG_FRAMES_FILTER = "showinfo=checksum=0";

// The colour options keep the H.264 headers equal across runs, which concatenation without re-encoding needs.
const VIDEO_ENCODING = splitOptions(`
  -r ${FRAME_RATE} -fps_mode cfr -c:v libx264 -preset veryfast -tune zerolatency -threads 1
  -g ${FRAME_RATE} -sc_threshold 0 -b:v 530k -maxrate 560k -bufsize 900k
  -colorspace bt709 -color_primaries bt709 -color_trc bt709 -color_range tv -chroma_sample_location left`);

/** `mediaTypes` is "video", "audio" or "video+audio". */
function buildRtspInput(url, mediaTypes) {
  const options = "-rtsp_transport tcp -fpsprobesize 0 -threads 1 -thread_queue_size 1024";
  return [...splitOptions(options), "-allowed_media_types", mediaTypes, "-i", url];
}

/** Fits the picture into the frame without stretching it. */
function buildFitFilter(orientation) {
  const { width, height } = FRAME_SIZES[orientation];
  return [
    `scale=${width}:${height}:force_original_aspect_ratio=decrease:force_divisible_by=2:out_color_matrix=bt709:out_range=tv`,
    `pad=${width}:${height}:-1:-1:${BACKGROUND_COLOR}`,
    "setsar=1",
    "format=yuv420p",
  ].join(",");
}

/** Returns the orientation of the source frame that a log line describes, or null for any other line. */
export function parseFrameOrientation(logLine) {
  const [, width, height] = /showinfo.* s:(\d+)x(\d+)/.exec(logLine) ?? [];
  if (!width) {
    return null;
  }
  return Number(height) > Number(width) ? "portrait" : "landscape";
}

/**
 * Mixes the teacher with the PCM on standard input, and writes one-second segments. It prints "name,start,end" for
 * each finished segment, and logs each source frame. Without `hasVideo`, the picture is a plain colour.
 */
export function buildEncoderArguments({ sourceUrl, hasVideo, hasAudio, orientation, segmentPathPattern }) {
  const mixFilter =
    `[0:a]aresample=${SAMPLE_RATE}:async=1:first_pts=0,aformat=channel_layouts=mono[teacher];` +
    "[teacher][1:a]amix=inputs=2:duration=first:normalize=0[mixed]";
  const cameraPicture = ["-map", "0:v", "-vf", `${LOG_FRAMES_FILTER},${buildFitFilter(orientation)}`];
  const plainPicture = [
    ...splitOptions(`-f lavfi -i color=${BACKGROUND_COLOR}:size=16x16:rate=${FRAME_RATE}`),
    ...["-map", "2:v", "-vf", buildFitFilter(orientation)],
  ];
  return [
    ...buildRtspInput(sourceUrl, hasVideo ? "video+audio" : "audio"),
    ...[...PCM_FORMAT, ...SKIP_INPUT_ANALYSIS, ...splitOptions("-thread_queue_size 1024 -i pipe:0")],
    ...(hasVideo ? cameraPicture : plainPicture),
    ...(hasAudio ? ["-filter_complex", mixFilter, "-map", "[mixed]"] : ["-map", "1:a"]),
    // The colour and the PCM are endless, so the teacher's only track has to end the output.
    ...(hasVideo && hasAudio ? [] : ["-shortest"]),
    ...VIDEO_ENCODING,
    ...splitOptions(`
      -c:a aac -b:a 48k -f segment -segment_format mpegts -individual_header_trailer 0
      -segment_time 1 -segment_time_delta 0.05 -segment_list pipe:1 -segment_list_type csv`),
    segmentPathPattern,
  ];
}

/** Writes the source's audio to standard output as PCM. */
export function buildDecoderArguments(sourceUrl) {
  return [
    ...[...SKIP_INPUT_ANALYSIS, ...buildRtspInput(sourceUrl, "audio")],
    ...[...PCM_FORMAT, ...splitOptions("-af asetpts=N/SR/TB -flush_packets 1 pipe:1")],
  ];
}

/** Logs the source's frames and discards them. */
export function buildFrameProbeArguments(sourceUrl) {
  return [...buildRtspInput(sourceUrl, "video"), ...splitOptions(`-vf ${LOG_FRAMES_FILTER} -f null -`)];
}

/** Republishes an RTMP source for WebRTC, which carries neither AAC nor B-frames. */
export function buildRelayArguments({ sourceUrl, targetUrl, orientation }) {
  return [
    ...buildRtspInput(sourceUrl, "video+audio"),
    ...["-vf", buildFitFilter(orientation), ...VIDEO_ENCODING],
    ...splitOptions(`-profile:v baseline -c:a libopus -ar ${SAMPLE_RATE} -ac 2 -b:a 48k -f rtsp -rtsp_transport tcp`),
    targetUrl,
  ];
}

/** Re-encodes the picture of a run into a frame of another orientation. */
export function buildReframeArguments({ inputFileName, orientation, outputFileName }) {
  return [
    "-i",
    inputFileName,
    "-vf",
    buildFitFilter(orientation),
    ...VIDEO_ENCODING,
    ...splitOptions("-c:a copy -f mpegts"),
    outputFileName,
  ];
}

export function buildConcatenationArguments({ listFileName, outputFileName }) {
  return splitOptions(`-f concat -i ${listFileName} -c copy -movflags +faststart ${outputFileName}`);
}
