import { SCORES_BY_SHAPE, type FaceDetectionOptions } from "@facewise/face/test";
import { screen } from "@testing-library/react-native";
import { SHAPE_INFO } from "../../../src/features/analysis/domain/shape-info";
import {
  choosePhoto,
  createFreeDevice,
  createInstalledDevice,
  createPhoto,
  createProDevice,
  deleteLatestAnalysis,
  HOUR_MS,
  INSTALL_ID,
  launchApp,
  listFiles,
  listKeys,
  listLabels,
  openLatestResult,
  openLook,
  pressButton,
  pressControl,
  pressSheetButton,
  queryButton,
  queryHeading,
  readDisplayedFiles,
  readRecords,
  seedAnalysis,
  seedPreview,
  startTryOn,
  waitForRender,
} from "../../helpers";

async function openResult(face?: FaceDetectionOptions) {
  const device = createInstalledDevice();
  seedAnalysis(device, face);
  await launchApp(device);
  await openLatestResult();
}

describe("Result", () => {
  it("explains the shape", async () => {
    await openResult({ scores: SCORES_BY_SHAPE.diamond });

    expect(screen.getByText(SHAPE_INFO.diamond.explanation)).toBeOnTheScreen();
  });

  it("lists the seven rules in order, unchecked after the match", async () => {
    await openResult({ scores: SCORES_BY_SHAPE.heart });

    expect(listLabels(/^Rule/).map((label) => label.split(".")[0])).toEqual([
      "Rule 1, Oblong: No match",
      "Rule 2, Triangle: No match",
      "Rule 3, Heart: Matched",
      "Rule 4, Diamond: Not checked",
      "Rule 5, Square: Not checked",
      "Rule 6, Round: Not checked",
      "Rule 7, Oval: Not checked",
    ]);
  });

  it("names a near runner-up and suggests its looks", async () => {
    await openResult({ scores: { lengthWidthRatio: 1.49 } });

    expect(screen.getByText("Close to oblong")).toBeOnTheScreen();
    expect(queryButton(/^Oversized frames/)).toBeOnTheScreen();
  });

  it("gives a tip for each flaw of the photo", async () => {
    await openResult({ isSmiling: true, isDark: true });

    expect(screen.getByText(/Relax your face/)).toBeOnTheScreen();
    expect(screen.getByText(/The photo is dark/)).toBeOnTheScreen();
  });

  it("shows the measured lengths under How it works", async () => {
    await openResult({ imageWidth: 800, measuredMetrics: { lengthWidthRatio: 1.4 } });

    await pressButton("How it works");

    expect(screen.getByText("400 px")).toBeOnTheScreen();
    expect(screen.getByText("560 px")).toBeOnTheScreen();
  });
});

describe("All looks", () => {
  beforeEach(async () => {
    const device = createInstalledDevice();
    seedAnalysis(device, { scores: SCORES_BY_SHAPE.round });
    await launchApp(device);
    await pressButton("All looks");
    await pressControl("radio", "Haircuts");
  });

  it("marks the suited looks of the selected category", () => {
    expect(listLabels(/Suits you/).map((label) => label.split(".")[0])).toEqual([
      "Side-part quiff",
      "Long layers",
    ]);
  });

  it("offers a try-on of a look that does not suit the shape", async () => {
    await openLook("Buzz cut");

    expect(screen.getByText("A less usual choice")).toBeOnTheScreen();
    expect(queryButton("Try on my face")).toBeEnabled();
  });
});

describe("earlier analyses", () => {
  it("opens an earlier analysis from Home after a new photo", async () => {
    const device = createFreeDevice();
    await launchApp(device);
    await choosePhoto(device, createPhoto({ scores: SCORES_BY_SHAPE.square }));
    await pressButton("Back");

    await pressButton("Analysis: Oval, Today");

    expect(queryHeading("Oval")).toBeOnTheScreen();
  });

  it("lists every analysis, newest first", async () => {
    const device = createFreeDevice();
    jest.advanceTimersByTime(24 * HOUR_MS);
    seedAnalysis(device, { scores: SCORES_BY_SHAPE.round });
    jest.advanceTimersByTime(24 * HOUR_MS);
    await launchApp(device);

    await pressButton("See all analyses");

    expect(listLabels(/^Analysis:/)).toEqual([
      "Analysis: Round, Yesterday",
      "Analysis: Oval, 10 June",
    ]);
  });

  it("keeps an unhearted preview reachable through its own analysis", async () => {
    const device = createFreeDevice();
    seedPreview(device);
    seedAnalysis(device, { scores: SCORES_BY_SHAPE.round });
    await launchApp(device);
    expect(listLabels(/^Preview:/)).toEqual([]);

    await pressButton("Analysis: Oval, Today");

    expect(listLabels(/^Preview:/)).toEqual(["Preview: Buzz cut, Today"]);
  });
});

describe("Delete analysis", () => {
  it("counts the previews and favourites of this analysis in its confirmation", async () => {
    const device = createFreeDevice();
    seedPreview(device, { isFavourite: true });
    seedAnalysis(device);
    seedPreview(device, { isFavourite: true });
    seedPreview(device, { lookId: "beard-goatee" });
    await launchApp(device);
    await openLatestResult();

    await pressButton("Delete analysis");

    expect(screen.getByText(/and 2 previews, including 1 favourite\./)).toBeOnTheScreen();
  });

  it("deletes nothing on Cancel", async () => {
    const device = createFreeDevice();
    await launchApp(device);
    await openLatestResult();

    await pressButton("Delete analysis");
    await pressSheetButton("Cancel");

    expect(readRecords(device, "analysis")).toHaveLength(1);
  });

  it("deletes its own records and files only, a corrupt preview included", async () => {
    const device = createFreeDevice();
    seedPreview(device);
    const expectedData = { keys: listKeys(device), files: listFiles(device) };
    seedAnalysis(device);
    seedPreview(device);
    device.keyValueStore.entries.set(seedPreview(device, { lookId: "beard-goatee" }).key, "{");
    await launchApp(device);

    await deleteLatestAnalysis();

    expect({ keys: listKeys(device), files: listFiles(device) }).toEqual(expectedData);
  });

  it("leaves nothing of a pending preview on the phone or the server", async () => {
    const device = createProDevice();
    device.server.renderDurationMs = 3_000;
    await launchApp(device);
    await startTryOn("Buzz cut");
    await pressButton("Back");

    await deleteLatestAnalysis();
    await waitForRender(device);

    expect(listKeys(device)).toEqual(["install", "preferences"]);
    expect(listFiles(device)).toEqual([]);
    expect(device.server.jobs.size).toBe(0);
    expect(device.server.getUsageCount(INSTALL_ID)).toBe(0);
  });

  it("succeeds offline", async () => {
    const device = createFreeDevice();
    seedPreview(device, { remoteJobId: "job-1" });
    device.network.setOnline(false);
    await launchApp(device);

    await deleteLatestAnalysis();

    expect(queryHeading("Add a front-facing photo to begin")).toBeOnTheScreen();
  });

  it("reports a storage failure and keeps the photo", async () => {
    const device = createFreeDevice();
    await launchApp(device);
    device.keyValueStore.removeMany.mockRejectedValue(new Error("Database is locked"));

    await deleteLatestAnalysis();

    expect(screen.getByText("The analysis could not be deleted. Try again.")).toBeOnTheScreen();
    expect(readDisplayedFiles(device)).toEqual([createPhoto()]);
  });
});
