// Every FFmpeg command line. Constant options are written as one string each, as on a command line.

import { RENDITIONS } from "@frontbench/shared/video.js";

const SAMPLE_RATE = 48_000;
const DATA_SAVER_SAMPLE_RATE = 16_000;
const FRAME_RATE = 15;
const DATA_SAVER_FRAME_RATE = 2;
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
function buildH264Options(frameRate, keyframeSeconds) {
  return splitOptions(`
    -r ${frameRate} -fps_mode cfr -c:v libx264 -g ${frameRate * keyframeSeconds} -sc_threshold 0
    -colorspace bt709 -color_primaries bt709 -color_trc bt709 -color_range tv -chroma_sample_location left`);
}

const REAL_TIME_VIDEO = [
  ...buildH264Options(FRAME_RATE, RENDITIONS.standard.segmentSeconds),
  ...splitOptions("-preset veryfast -tune zerolatency -threads 1 -crf 28 -maxrate 560k -bufsize 900k"),
];

// Looking 0.2 s ahead lets x264 spend its bits on what stays in the picture, the board, and few on what moves.
const STANDARD_VIDEO = [...REAL_TIME_VIDEO, ...splitOptions("-mbtree 1 -rc-lookahead 3")];

// The data saver keeps the pixels and drops frames. Its keyframes are sharp, so writing stays legible, and the frames
// between them are coarse. x264 scales CRF with a frame's duration, hence the high value. With `-psy 0` it spends
// no bits on keeping the camera's noise.
const DATA_SAVER_VIDEO = [
  ...buildH264Options(DATA_SAVER_FRAME_RATE, RENDITIONS.dataSaver.segmentSeconds),
  ...splitOptions("-preset medium -tune zerolatency -threads 1 -psy 0"),
  ...splitOptions("-crf 43 -i_qfactor 0.38 -maxrate 36k -bufsize 160k"),
];

const ENCODINGS_BY_RENDITION = {
  standard: [...STANDARD_VIDEO, ...splitOptions("-c:a aac -b:a 40k")],
  dataSaver: [...DATA_SAVER_VIDEO, ...splitOptions("-c:a aac -b:a 20k")],
};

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
 * Without `flush_packets`, FFmpeg lists a segment before its last bytes are written. The periods limit the MPEG-TS
 * tables to the start of each segment. `max_delay` puts up to 1 s of audio into one PES packet, which saves padding.
 */
function buildSegmentOutput(renditionName, pathPattern) {
  const { segmentSeconds } = RENDITIONS[renditionName];
  return [
    ...splitOptions(`-map [${renditionName}Video] -map [${renditionName}Audio]`),
    ...ENCODINGS_BY_RENDITION[renditionName],
    ...splitOptions(`
      -f segment -segment_format mpegts -individual_header_trailer 0
      -segment_format_options flush_packets=1:pat_period=60:sdt_period=60:max_delay=2000000
      -segment_time ${segmentSeconds} -segment_time_delta 0.05 -segment_list pipe:1 -segment_list_type csv`),
    pathPattern,
  ];
}

/**
 * Mixes the teacher with the PCM on standard input, and writes each rendition's segments to
 * `getPathPattern(renditionName)`. It prints "name,start,end" for each finished segment, and logs each source frame.
 * Without `hasVideo`, the picture is a plain colour.
 */
export function buildEncoderArguments({ sourceUrl, hasVideo, hasAudio, orientation, getPathPattern }) {
  const { width, height } = FRAME_SIZES[orientation];
  const cameraPicture = `[0:v]${LOG_FRAMES_FILTER}`;
  const plainPicture = `color=${BACKGROUND_COLOR}:size=${width}x${height}:rate=${FRAME_RATE}`;
  const videoGraph =
    `${hasVideo ? cameraPicture : plainPicture},${buildFitFilter(orientation)},split[standardVideo][copy];` +
    `[copy]fps=${DATA_SAVER_FRAME_RATE}[dataSaverVideo]`;
  const bothVoices =
    `[0:a]aresample=${SAMPLE_RATE}:async=1:first_pts=0,aformat=channel_layouts=mono[teacher];` +
    "[teacher][1:a]amix=inputs=2:duration=first:normalize=0";
  const audioGraph =
    `${hasAudio ? bothVoices : "[1:a]anull"},asplit[standardAudio][copy];` +
    `[copy]aresample=${DATA_SAVER_SAMPLE_RATE}[dataSaverAudio]`;
  // The colour and the PCM are endless, so the teacher's only track has to end the output.
  const endOptions = hasVideo && hasAudio ? [] : ["-shortest"];
  return [
    ...buildRtspInput(sourceUrl, hasVideo ? "video+audio" : "audio"),
    ...[...PCM_FORMAT, ...SKIP_INPUT_ANALYSIS, ...splitOptions("-thread_queue_size 1024 -i pipe:0")],
    // Two graphs, because a change of the source's frame size resets the graph that holds the picture.
    ...["-filter_complex_threads", "1", "-filter_complex", videoGraph, "-filter_complex", audioGraph],
    ...Object.keys(RENDITIONS).flatMap((name) => [...endOptions, ...buildSegmentOutput(name, getPathPattern(name))]),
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
    ...["-vf", buildFitFilter(orientation), ...REAL_TIME_VIDEO],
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
    ...STANDARD_VIDEO,
    ...splitOptions("-c:a copy -f mpegts"),
    outputFileName,
  ];
}

export function buildConcatenationArguments({ listFileName, outputFileName }) {
  return splitOptions(`-f concat -i ${listFileName} -c copy -movflags +faststart ${outputFileName}`);
}

/** Re-encodes a recording with B-frames and few keyframes. Every moment keeps its position. */
export function buildCompactionArguments({ inputPath, outputFileName }) {
  return [
    ...["-i", inputPath, ...buildH264Options(FRAME_RATE, 10)],
    ...splitOptions("-preset veryfast -crf 32"),
    ...splitOptions("-af aresample=32000:async=1:first_pts=0 -c:a aac -b:a 32k -movflags +faststart"),
    outputFileName,
  ];
}
