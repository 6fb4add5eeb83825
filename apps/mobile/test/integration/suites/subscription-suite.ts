import { screen } from "@testing-library/react-native";
import {
  advanceTime,
  closeApp,
  createFreeDevice,
  createInstalledDevice,
  createPreviewImage,
  createProDevice,
  deferNextCall,
  dispatchSystemEvent,
  doubleTapButton,
  HOUR_MS,
  launchApp,
  openLook,
  pressButton,
  pressControl,
  queryButton,
  queryDivider,
  readDisplayedFiles,
  readRecords,
  restartApp,
  seedInstall,
  seedPreview,
  startTryOn,
  waitForRender,
  type FakeDevice,
} from "../../helpers";

const STORE_ERROR = new Error("Billing service disconnected");

let device: FakeDevice;

describe("the Paywall", () => {
  beforeEach(async () => {
    device = createFreeDevice();
    await launchApp(device);
  });

  it("enables Subscribe once the store's price has loaded", async () => {
    const finishPriceLookup = deferNextCall(device.billing.getWeeklyPlan);
    await startTryOn("Buzz cut");
    expect(queryButton("Subscribe")).toBeDisabled();

    await finishPriceLookup();

    expect(screen.getByText("£2.99 per week")).toBeOnTheScreen();
    expect(queryButton("Subscribe")).toBeEnabled();
  });

  it("loads the price on Try again", async () => {
    device.billing.getWeeklyPlan.mockRejectedValueOnce(STORE_ERROR);
    await startTryOn("Buzz cut");

    await pressButton("Try again");

    expect(screen.getByText("£2.99 per week")).toBeOnTheScreen();
  });

  it("starts one purchase on a double tap", async () => {
    deferNextCall(device.billing.purchase);
    await startTryOn("Buzz cut");

    await doubleTapButton("Subscribe");

    expect(device.billing.purchase).toHaveBeenCalledTimes(1);
  });

  it.each([
    ["cancelled", "Purchase cancelled"],
    ["pending", "Waiting for approval"],
  ] as const)("reports a %s purchase and uploads nothing", async (outcome, expectedTitle) => {
    device.billing.purchase.mockResolvedValueOnce(outcome);
    await startTryOn("Buzz cut");

    await pressButton("Subscribe");

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(device.network.requests).toEqual([]);
  });

  it("reports a failed purchase and allows another", async () => {
    device.billing.purchase.mockRejectedValueOnce(STORE_ERROR);
    await startTryOn("Buzz cut");

    await pressButton("Subscribe");

    expect(screen.getByText("The purchase did not go through")).toBeOnTheScreen();
    expect(queryButton("Subscribe")).toBeEnabled();
  });

  it("starts the preview when a pending purchase is approved", async () => {
    device.billing.purchase.mockResolvedValueOnce("pending");
    await startTryOn("Buzz cut");
    await pressButton("Subscribe");

    await dispatchSystemEvent(() => device.billing.completePurchase());

    expect(queryButton("Making your preview…")).toBeOnTheScreen();
  });

  it("grants a paid purchase whose status cannot be written", async () => {
    const finishPurchase = deferNextCall(device.billing.purchase);
    await startTryOn("Buzz cut");
    await pressButton("Subscribe");

    device.keyValueStore.failingKeyPrefix = "install";
    await finishPurchase();

    expect(queryButton("Making your preview…")).toBeOnTheScreen();
  });

  it("starts the preview in the selected finish after Restore", async () => {
    await openLook("Round frames");
    await pressControl("radio", "Black");
    await pressButton("Try on my face");
    device.billing.isPro = true;

    await pressButton("Restore");
    await waitForRender(device);

    expect(readDisplayedFiles(device)).toContain(createPreviewImage("frame-round", "black"));
  });
});

describe("a purchase that is unfinished at a restart", () => {
  async function startPurchase(outcome: "pending" | "cancelled") {
    device.billing.purchase.mockResolvedValueOnce(outcome);
    await pressButton("Get Facewise Pro");
    await pressButton("Subscribe");
    await pressButton("Close");
  }

  async function completePurchaseWhileClosed() {
    await closeApp();
    device.billing.completePurchase();
    await launchApp(device);
  }

  beforeEach(async () => {
    device = createInstalledDevice();
    await launchApp(device);
    await pressButton("Settings");
  });

  it("is finished at launch", async () => {
    await startPurchase("pending");

    await completePurchaseWhileClosed();

    expect(readRecords(device, "install")).toMatchObject([{ isPro: true }]);
  });

  it("is finished at launch although a second attempt was cancelled", async () => {
    await startPurchase("pending");
    await startPurchase("cancelled");

    await completePurchaseWhileClosed();

    expect(readRecords(device, "install")).toMatchObject([{ isPro: true }]);
  });

  it("is finished at launch when the store failed to finish it after the payment", async () => {
    device.billing.getStatus.mockRejectedValueOnce(STORE_ERROR);
    await pressButton("Get Facewise Pro");
    await pressButton("Subscribe");
    device.billing.getStatus.mockClear();

    await restartApp(device);

    expect(device.billing.getStatus).toHaveBeenCalledTimes(1);
  });

  it("is not looked up at launch once it is finished", async () => {
    await pressButton("Get Facewise Pro");
    await pressButton("Subscribe");
    device.billing.getStatus.mockClear();

    await restartApp(device);

    expect(device.billing.getStatus).not.toHaveBeenCalled();
  });

  it.each([
    ["cancelled", 0],
    ["pending", 8],
  ] as const)("is not looked up at launch when %s %i days ago", async (outcome, dayCount) => {
    await startPurchase(outcome);
    device.billing.getStatus.mockClear();

    await restartApp(device, { closedDurationMs: dayCount * 24 * HOUR_MS });

    expect(device.billing.getStatus).not.toHaveBeenCalled();
  });
});

describe("an expired subscription with a cached Pro status", () => {
  beforeEach(() => {
    device = createProDevice();
    device.billing.isPro = false;
  });

  it.each([
    { ageHours: 23.9, isOnline: true, expectedStatus: "Active" },
    { ageHours: 24.1, isOnline: true, expectedStatus: "Not subscribed" },
    { ageHours: 24.1, isOnline: false, expectedStatus: "Active" },
    { ageHours: -1, isOnline: true, expectedStatus: "Not subscribed" },
  ])(
    "shows $expectedStatus at a cache age of $ageHours h when isOnline is $isOnline",
    async ({ ageHours, isOnline, expectedStatus }) => {
      jest.setSystemTime(Date.now() + ageHours * HOUR_MS);
      device.network.setOnline(isOnline);
      await launchApp(device);

      await pressButton("Settings");

      expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
    },
  );

  it("opens the Paywall without uploading the photo", async () => {
    await launchApp(device);

    await startTryOn("Buzz cut");

    expect(queryButton("Subscribe")).toBeOnTheScreen();
    expect(device.network.requests).toEqual([]);
  });

  it("does not reopen the Paywall after Close", async () => {
    await launchApp(device);
    await startTryOn("Buzz cut");

    await pressButton("Close");

    expect(screen.getByText("Your subscription has ended")).toBeOnTheScreen();
  });

  it("is no longer reported after a purchase in Settings", async () => {
    seedInstall(device, { isPro: false });
    seedPreview(device, { status: "failed", errorCode: "subscription_required" });
    await launchApp(device);
    await pressButton("Settings");
    await pressButton("Get Facewise Pro");
    await pressButton("Subscribe");
    await pressButton("Back");

    await openLook("Buzz cut");

    expect(screen.queryByText("Your subscription has ended")).not.toBeOnTheScreen();
  });

  it("finishes the preview after a new purchase", async () => {
    await launchApp(device);
    await startTryOn("Buzz cut");

    await pressButton("Subscribe");
    await waitForRender(device);

    expect(queryDivider()).toBeOnTheScreen();
  });
});

describe("status 402", () => {
  beforeEach(async () => {
    device = createProDevice();
    device.server.acceptsReceipts = false;
    await launchApp(device);
  });

  it("shows a subscription problem, without a loop, while the store reports Pro", async () => {
    await startTryOn("Buzz cut");
    await advanceTime(5_000);

    expect(screen.getByText("We could not confirm your subscription")).toBeOnTheScreen();
    expect(device.network.requests).toHaveLength(1);
  });

  it("opens the Paywall when the store confirms the expiry", async () => {
    device.network.responseDelayMs = 500;
    await startTryOn("Buzz cut");

    device.billing.isPro = false;
    await advanceTime(500);

    expect(queryButton("Subscribe")).toBeOnTheScreen();
  });
});
