import { screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import {
  createFreeDevice,
  createPreviewImage,
  dispatchSystemEvent,
  launchApp,
  listFileImages,
  listLabels,
  openPreview,
  openTab,
  pressButton,
  pressControl,
  queryButton,
  queryHeading,
  readDisplayedFiles,
  readRecords,
  seedAnalysis,
  seedPreview,
  type FakeDevice,
} from "../../helpers";

let device: FakeDevice;

beforeEach(async () => {
  device = createFreeDevice();
  seedPreview(device, { lookId: "frame-round", finishId: "black", isFavourite: true });
  seedAnalysis(device);
  seedPreview(device, { lookId: "beard-goatee", isFavourite: true });
  seedPreview(device, { lookId: "haircut-buzz-cut", isFavourite: false });
  await launchApp(device);
  await openTab("Gallery");
});

describe("the Gallery", () => {
  it("lists the favourites of every analysis, newest first", () => {
    expect(listLabels(/^Preview:/)).toEqual([
      "Preview: Goatee, Today",
      "Preview: Round frames, Black, Today",
    ]);
  });

  it("filters by category", async () => {
    await pressControl("radio", "Beards");

    expect(listLabels(/^Preview:/)).toEqual(["Preview: Goatee, Today"]);
  });

  it("leads from an empty filter to the looks of its category", async () => {
    await pressControl("radio", "Haircuts");

    await pressButton("Browse looks");

    expect(queryHeading("All looks")).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Haircuts" })).toBeChecked();
  });

  it("compares a favourite with the photo of its own analysis", async () => {
    const [earlierAnalysis] = readRecords(device, "analysis");

    await openPreview("Round frames");

    expect(listFileImages()[0].props.source.uri).toContain(earlierAnalysis.photoPath);
  });

  it("drops a preview that is unhearted on Compare", async () => {
    await openPreview("Round frames");
    await pressControl("switch", "Favourite");

    await pressButton("Back");

    expect(listLabels(/^Preview:/)).toEqual(["Preview: Goatee, Today"]);
  });

  it("ends a selection on Android's Back, and stays open", async () => {
    const addBackListener = jest.spyOn(BackHandler, "addEventListener");
    const platform = jest.replaceProperty(Platform, "OS", "android");
    await pressButton("Side by side");
    platform.restore();
    const handleBack = jest.fn(addBackListener.mock.lastCall?.[1]);

    await dispatchSystemEvent(handleBack);

    expect(handleBack).toHaveReturnedWith(true);
    expect(queryButton("Side by side")).toBeOnTheScreen();
  });
});

describe("Side by side", () => {
  beforeEach(async () => {
    await pressButton("Side by side");
    await pressControl("checkbox", /Round frames/);
  });

  it("shows two favourites in the order of selection", async () => {
    await pressControl("checkbox", /Goatee/);

    expect(readDisplayedFiles(device)).toEqual([
      createPreviewImage("frame-round", "black"),
      createPreviewImage("beard-goatee"),
    ]);
  });

  it("opens either favourite in the shop view", async () => {
    await pressControl("checkbox", /Goatee/);

    await pressButton("Show B at the shop");

    expect(readDisplayedFiles(device)).toEqual([createPreviewImage("beard-goatee")]);
  });

  it("deselects a favourite on a second press", async () => {
    await pressControl("checkbox", /Round frames/);

    expect(screen.getByRole("checkbox", { name: /Round frames/ })).not.toBeChecked();
  });

  it("ends the selection on Cancel", async () => {
    await pressButton("Cancel");

    expect(screen.queryAllByRole("checkbox")).toHaveLength(0);
  });

  it("has ended the selection when the user returns", async () => {
    await pressControl("checkbox", /Goatee/);

    await pressButton("Back");

    expect(queryButton("Side by side")).toBeOnTheScreen();
  });
});
