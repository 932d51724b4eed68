import { createDownloadTransfer } from "../../src/services/video/downloadTransfer.js";
import { startLivePlayback } from "../../src/services/video/livePlayback.js";
import { createFakeDownloads } from "../support/fakeDownloads.js";
import { createFakePlayer } from "../support/fakeMedia.js";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("live playback", () => {
  async function startPlayback(segmentSeconds = 1) {
    const player = createFakePlayer();
    const callbacks = { onStateChange: jest.fn(), onRepeatedStalls: jest.fn() };
    startLivePlayback(player, "https://school.example/index.m3u8", { segmentSeconds, ...callbacks });
    await jest.advanceTimersByTimeAsync(0);
    return {
      ...callbacks,
      player,
      reportLag: (lagSeconds) => player.emitEvent("timeUpdate", { currentTime: 10, bufferedPosition: 10 + lagSeconds }),
      stallPlayer(durationMs) {
        player.emitEvent("statusChange", { status: "loading" });
        jest.advanceTimersByTime(durationMs);
        player.emitEvent("statusChange", { status: "readyToPlay" });
      },
    };
  }

  test("keeps the lag that a stall added", async () => {
    const { player, stallPlayer, reportLag } = await startPlayback();
    stallPlayer(1000);

    reportLag(9);

    expect(player).toMatchObject({ currentTime: 0, playbackRate: 1 });
  });

  test("plays faster after a minute without a stall", async () => {
    const { player, stallPlayer, reportLag } = await startPlayback();
    stallPlayer(1000);
    jest.advanceTimersByTime(60_000);

    reportLag(9);

    expect(player.playbackRate).toBe(1.1);
  });

  test("returns to normal speed at a lag of three segments", async () => {
    const { player, reportLag } = await startPlayback();
    reportLag(9);

    reportLag(3);

    expect(player.playbackRate).toBe(1);
  });

  test("accepts a lag of 16 s in the data saver", async () => {
    const { player, reportLag } = await startPlayback(4);

    reportLag(16);

    expect(player.playbackRate).toBe(1);
  });

  test("counts one stall of 8 s as repeated stalls", async () => {
    const { stallPlayer, onRepeatedStalls } = await startPlayback();

    stallPlayer(8000);

    expect(onRepeatedStalls).toHaveBeenCalled();
  });

  test("does not count stalls that are 40 s apart as repeated", async () => {
    const { stallPlayer, onRepeatedStalls } = await startPlayback();

    for (let stallCount = 0; stallCount < 4; stallCount += 1) {
      stallPlayer(1000);
      jest.advanceTimersByTime(40_000);
    }

    expect(onRepeatedStalls).not.toHaveBeenCalled();
  });

  test("does not report a stalled player as paused", async () => {
    const { player, onStateChange } = await startPlayback();

    player.pause();
    player.emitEvent("statusChange", { status: "loading" });
    jest.advanceTimersByTime(1000);

    expect(onStateChange).not.toHaveBeenCalledWith("paused");
  });
});

describe("a download transfer", () => {
  function startTransfer() {
    const { adapters, downloadTasks } = createFakeDownloads();
    const transfer = createDownloadTransfer(adapters, "lesson.mp4", () => {});
    return { transfer, downloadTasks, result: transfer.runTransfer("https://school.example/lesson.mp4") };
  }

  test("stops after 30 s without progress", async () => {
    const { result } = startTransfer();

    jest.advanceTimersByTime(30_000);

    expect(await result).toBe(false);
  });

  test("resumes the same task after a stall", async () => {
    const { transfer, downloadTasks } = startTransfer();
    downloadTasks[0].reportProgress(1000);
    await jest.advanceTimersByTimeAsync(30_000);

    transfer.runTransfer("https://school.example/lesson.mp4");

    expect(downloadTasks.map((task) => task.state)).toEqual(["active"]);
  });

  test("starts a new task after a stall before the first byte", async () => {
    const { transfer, downloadTasks } = startTransfer();
    await jest.advanceTimersByTimeAsync(30_000);

    transfer.runTransfer("https://school.example/lesson.mp4");

    expect(downloadTasks.map((task) => task.state)).toEqual(["paused", "active"]);
  });
});
