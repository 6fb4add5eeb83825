import { render, screen } from "@testing-library/react-native";
import { Pressable, ScrollView, Switch, Text, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import {
  choosePhoto,
  createDevice,
  createInstalledDevice,
  createPhoto,
  createProDevice,
  deferNextCall,
  launchApp,
  listAnnouncements,
  openLatestResult,
  openLook,
  openPreview,
  openTab,
  pressButton,
  pressControl,
  queryButton,
  seedAnalysis,
  seedPreview,
  setFontScale,
  startTryOn,
  waitForRender,
  WINDOW_WIDTH,
  type FakeDevice,
} from "../../helpers";
import { listAccessibilityViolations } from "../../helpers/accessibility-audit";

let device: FakeDevice;

beforeEach(() => {
  device = createProDevice();
});

describe("roles, names, AA contrast and scalable text", () => {
  it("are found missing by the audit", async () => {
    await render(
      <View style={{ backgroundColor: "white" }}>
        <Pressable role="button" />
        <Pressable aria-label="No role" />
        <Switch aria-label="Ignored" />
        <Text style={{ color: "#767676" }}>Ratio 4.54</Text>
        <Text style={{ color: "#777777" }}>Ratio 4.48</Text>
        <Text style={{ color: "black" }} allowFontScaling={false}>
          Fixed
        </Text>
      </View>,
    );

    expect(listAccessibilityViolations()).toEqual([
      'View "" has no role or no name',
      'View "" has no role or no name',
      'RCTSwitch "" has aria-label, which has no effect on a phone',
      'Text "Ratio 4.48" has low contrast: #777777 on white',
      'Text "Fixed" ignores the system text size',
    ]);
  });

  it.each([
    ["Welcome", createDevice],
    ["the empty Home", createInstalledDevice],
  ])("hold on %s", async (_screenName, createTestDevice) => {
    await launchApp(createTestDevice());

    expect(listAccessibilityViolations()).toEqual([]);
  });

  it.each([
    ["Home", []],
    ["Capture", ["Take photo"]],
    ["Capture with an error", ["Choose photo"]],
    ["Analysing", ["Take photo", "Shutter"]],
    ["Result", [/^Your face shape/]],
    ["How it works", [/^Your face shape/, "How it works"]],
    ["All analyses", ["See all analyses"]],
    ["All looks", ["All looks"]],
    ["Look Detail", [/^Round frames/]],
    ["Look Detail with a failure", [/^Light stubble/]],
    ["the Paywall", [/^Round frames/, "Try on my face"]],
    ["Your previews", ["See all previews"]],
    ["Compare", [/^Preview: Goatee/]],
    ["a confirmation sheet", [/^Preview: Goatee/, "Delete"]],
    ["a toast", [/^Preview: Goatee/, "Save"]],
    ["the shop view", [/^Preview: Goatee/, "Show at the shop"]],
    ["the Gallery", [/^Gallery/]],
    ["Settings", ["Settings"]],
    ["the privacy policy", ["Settings", "Privacy policy"]],
    ["Licences", ["Settings", "Licences"]],
  ])("hold on %s", async (_screenName, buttonNames) => {
    seedAnalysis(device, { isDark: true, scores: { lengthWidthRatio: 1.49 } });
    seedPreview(device, { lookId: "beard-goatee", isFavourite: true });
    seedPreview(device, { lookId: "beard-light-stubble", status: "failed", errorCode: "no_face" });
    device.billing.isPro = false;
    device.photoPicker.pickPhoto.mockRejectedValue(new Error("Asset download failed"));
    deferNextCall(device.faceLandmarker.detectFace);
    await launchApp(device);

    for (const name of buttonNames) await pressButton(name);

    expect(listAccessibilityViolations()).toEqual([]);
  });

  it("hold on Side by side and its selection", async () => {
    seedPreview(device, { isFavourite: true });
    seedPreview(device, { lookId: "beard-goatee", isFavourite: true });
    await launchApp(device);
    await openTab("Gallery");

    await pressButton("Side by side");
    await pressControl("checkbox", /Goatee/);
    expect(listAccessibilityViolations()).toEqual([]);

    await pressControl("checkbox", /Buzz cut/);
    expect(listAccessibilityViolations()).toEqual([]);
  });
});

describe("announcements", () => {
  it("follow an analysis from its start to its error", async () => {
    const finishDetection = deferNextCall(device.faceLandmarker.detectFace);
    await launchApp(device);

    await choosePhoto(device, createPhoto({ faceCount: 2 }));
    expect(listAnnouncements()).toEqual([expect.stringContaining("Measuring your face")]);

    await finishDetection();
    expect(listAnnouncements().at(-1)).toContain("One face only.");
  });

  it("follow a preview from its start to its failure", async () => {
    device.server.jobErrorCode = "render_failed";
    await launchApp(device);

    await startTryOn("Buzz cut");
    await waitForRender(device);

    expect(listAnnouncements()).toEqual([
      expect.stringContaining("Making your preview"),
      expect.stringContaining("This preview failed"),
    ]);
  });

  it("do not come from a covered screen", async () => {
    seedPreview(device, { isFavourite: true });
    await launchApp(device);
    await openTab("Gallery");
    await openPreview("Buzz cut");

    await pressControl("switch", "Favourite");

    expect(listAnnouncements()).toEqual([]);
  });
});

describe("large text", () => {
  it.each([
    [1, 2],
    [2, 1],
  ])("at fontScale %i gives a grid a column count of %i", async (fontScale, expectedCount) => {
    setFontScale(fontScale);
    await launchApp(device);

    await pressButton("All looks");

    const cellWidth = queryButton(/^Round frames/)?.parent?.props.style.width;
    expect(Math.floor(WINDOW_WIDTH / cellWidth)).toBe(expectedCount);
  });

  it("lets body text grow to 200%", async () => {
    await launchApp(device);

    await openLook("Buzz cut");

    expect(screen.getByText(/even proportions/)).toHaveProp("maxFontSizeMultiplier", 2);
  });
});

describe.each([true, false])("when reduced motion is %s", (isMotionReduced) => {
  beforeEach(async () => {
    jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
    await launchApp(device);
  });

  it("fades between screens only if motion is reduced", async () => {
    await pressButton("Settings");

    const nativeScreens = screen.container.queryAll(({ type }) => type === "RNSScreen");
    expect(nativeScreens.at(-1)).toHaveProp("stackAnimation", isMotionReduced ? "fade" : "default");
  });

  it("jumps to the suggestions only if motion is reduced", async () => {
    await openLatestResult();

    await pressButton("See what suits me");

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(
      expect.objectContaining({ animated: !isMotionReduced }),
    );
  });
});

describe("haptics", () => {
  const listEffects = () => device.haptics.playEffect.mock.calls.flat();

  beforeEach(() => launchApp(device));

  it("mark the shutter and the result", async () => {
    await pressButton("Take photo");
    await pressButton("Shutter");

    expect(listEffects()).toEqual(["impact", "success"]);
  });

  it("mark a rejected photo", async () => {
    await choosePhoto(device, createPhoto({ faceCount: 0 }));

    expect(listEffects()).toEqual(["error"]);
  });

  it("mark a finish, a finished preview and the heart", async () => {
    await openLook("Round frames");
    await pressControl("radio", "Black");
    await pressButton("Try on my face");
    await waitForRender(device);
    await pressControl("switch", "Favourite");

    expect(listEffects()).toEqual(["selection", "success", "success"]);
  });
});
