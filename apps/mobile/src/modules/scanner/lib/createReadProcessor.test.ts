import { createReadProcessor } from "./createReadProcessor";

const TARGET_IDS = { "downlight EAN": "downlight", "downlight URL": "downlight", "panel EAN": "panel" };
const FRAME_DURATION_MS = 50;
const NEAR = { x: 190, y: 310 };
const FAR = { x: 200, y: 600 };

const createLinearRead = (text, center = null) => ({ text, center, hasErrorCorrection: false });
const createMatrixRead = (text, center = null) => ({ text, center, hasErrorCorrection: true });

let processor;
let handlers;
let reportedCodes;

beforeEach(() => {
  jest.useFakeTimers();
  reportedCodes = [];
  handlers = {
    identifyCode: async (text) => TARGET_IDS[text] ?? null,
    isPaused: () => false,
    onCode: (text) => reportedCodes.push(text),
    onError: jest.fn(),
  };
  processor = createReadProcessor(handlers);
  processor.setViewfinderCenter({ x: 200, y: 300 });
});

afterEach(() => jest.useRealTimers());

/** Delivers one read per frame, as Android does, and waits until the last one is processed. */
async function emitReads(reads, repeatCount = 1) {
  for (const read of Array(repeatCount).fill(reads).flat()) {
    processor.addRead(read);
    await jest.advanceTimersByTimeAsync(FRAME_DURATION_MS);
  }
  await jest.advanceTimersByTimeAsync(100);
}

describe("confirmation", () => {
  test("a matrix code needs one read", async () => {
    await emitReads([createMatrixRead("downlight URL")]);

    expect(reportedCodes).toEqual(["downlight URL"]);
  });

  test("three different misreads and then the true code twice report only the true code", async () => {
    const texts = ["misread 1", "panel EAN", "misread 2", "downlight EAN", "downlight EAN"];

    await emitReads(texts.map((text) => createLinearRead(text)));
    await jest.runAllTimersAsync();

    expect(reportedCodes).toEqual(["downlight EAN"]);
  });
});

describe("repetition", () => {
  const read = createMatrixRead("downlight URL");

  test("a code that stays in view for 10 s is reported once", async () => {
    await emitReads([read], 200);

    expect(reportedCodes).toEqual(["downlight URL"]);
  });

  test.each([
    [1499, 1],
    [1500, 2],
  ])("two reads %i ms apart give %i reports", async (intervalMs, expectedCount) => {
    processor.addRead(read);
    await jest.advanceTimersByTimeAsync(intervalMs);

    await emitReads([read]);

    expect(reportedCodes).toHaveLength(expectedCount);
  });

  test("two codes of one article on a label are reported once", async () => {
    await emitReads([read], 5);
    await emitReads([createLinearRead("downlight EAN")], 60);

    expect(reportedCodes).toEqual(["downlight URL"]);
  });

  test("the next article is reported without a delay", async () => {
    await emitReads([read]);
    await emitReads([createLinearRead("panel EAN")], 2);

    expect(reportedCodes).toEqual(["downlight URL", "panel EAN"]);
  });

  test("a code that is still in view when the camera restarts is not reported again", async () => {
    await emitReads([read]);
    processor.handleCameraStop();
    await jest.advanceTimersByTimeAsync(60_000);

    processor.handleCameraStart();
    await emitReads([read], 100);

    expect(reportedCodes).toEqual(["downlight URL"]);
  });
});

describe("two catalog codes in view", () => {
  test("the one nearer the viewfinder's centre wins, although the other is confirmed first", async () => {
    await emitReads([createLinearRead("panel EAN", FAR), createLinearRead("downlight EAN", NEAR)], 30);

    expect(reportedCodes).toEqual(["downlight EAN"]);
  });

  test("the first wins when one has no bounds", async () => {
    await emitReads([createLinearRead("panel EAN"), createLinearRead("downlight EAN", NEAR)], 30);

    expect(reportedCodes).toEqual(["panel EAN"]);
  });

  test("the other is reported when it moves to the centre", async () => {
    await emitReads([createLinearRead("panel EAN", NEAR), createLinearRead("downlight EAN", FAR)], 5);
    await emitReads([createLinearRead("panel EAN", FAR), createLinearRead("downlight EAN", NEAR)], 5);

    expect(reportedCodes).toEqual(["panel EAN", "downlight EAN"]);
  });
});

describe("unknown codes", () => {
  test("a serial number that alternates with an EAN is not reported", async () => {
    await emitReads([createLinearRead("serial number", NEAR), createLinearRead("downlight EAN", FAR)], 30);
    await jest.runAllTimersAsync();

    expect(reportedCodes).toEqual(["downlight EAN"]);
  });

  test("a label with two unknown codes is reported once", async () => {
    await emitReads([createLinearRead("serial number"), createLinearRead("parcel number")], 50);

    expect(reportedCodes).toEqual(["serial number"]);
  });

  test("nothing is reported after the camera has stopped", async () => {
    await emitReads([createMatrixRead("serial number")]);
    processor.addRead(createMatrixRead("downlight URL"));

    processor.handleCameraStop();
    await jest.runAllTimersAsync();

    expect(reportedCodes).toEqual([]);
  });
});

test("nothing is reported while the processor is paused", async () => {
  handlers.isPaused = () => true;

  await emitReads([createMatrixRead("serial number"), createMatrixRead("downlight URL")], 30);

  expect(reportedCodes).toEqual([]);
});

test("a failed lookup is reported and does not block later reads", async () => {
  handlers.identifyCode = jest.fn().mockRejectedValueOnce(new Error("disk I/O error")).mockResolvedValue("downlight");

  await emitReads([createMatrixRead("downlight URL")], 10);

  expect(handlers.onError.mock.calls).toEqual([[new Error("disk I/O error")]]);
  expect(reportedCodes).toEqual(["downlight URL"]);
});
