import type { FileChooser, Page } from "@playwright/test";
import { SWITCHES_PATH, type ServerSwitches } from "../../dev/server/switches";
import type { Switches } from "../../dev/switch-store";
import { APP_URL, SERVER_URL } from "./environment";

export type PhotoFile = Parameters<FileChooser["setFiles"]>[0];
type Role = Parameters<Page["getByRole"]>[0];

/** What a user does in the app, and what a developer does in the panel beside it. */
export class AppDriver {
  readonly page: Page;
  private readonly query: string;

  constructor(page: Page, query = "") {
    this.page = page;
    this.query = query;
  }

  /** Starts the app, or restarts it with its stored data. */
  async launchApp() {
    await this.page.goto(`${APP_URL}/?${this.query}`);
    await this.page.getByRole("button").first().waitFor({ timeout: 90_000 });
  }

  getControl(name: string | RegExp, role: Role = "button") {
    return this.page.getByRole(role, { name, exact: true }).first();
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async pressControl(name: string | RegExp, role?: Role) {
    await this.getControl(name, role).click();
  }

  async setSwitches(switches: Partial<Switches>) {
    await this.page.evaluate(
      `import("/persistent-switches.ts").then(({ switchStore }) => switchStore.setState(${JSON.stringify(switches)}))`,
    );
  }

  async setServerSwitches(switches: ServerSwitches) {
    await this.page.request.put(SERVER_URL + SWITCHES_PATH, {
      data: switches,
      failOnStatusCode: true,
    });
  }

  async showNextPanel(panelNumber: number) {
    await this.pressControl("Next");
    await this.getControl(`Step ${panelNumber} of 3`, "progressbar").waitFor();
  }

  async passWelcome() {
    await this.showNextPanel(2);
    await this.showNextPanel(3);
    await this.pressControl("Start");
    await this.getControl("Take photo").waitFor();
  }

  async choosePhoto(file: PhotoFile) {
    const pendingChooser = this.page.waitForEvent("filechooser");
    await this.pressControl("Choose photo");
    await (await pendingChooser).setFiles(file);
  }

  /** Chooses `file` and returns the name of the shape on Result. */
  async analyzePhoto(file: PhotoFile) {
    await this.choosePhoto(file);
    const label = await this.getControl(/: Matched/, "group").getAttribute("aria-label");
    return label?.match(/, (\w+): Matched/)?.[1];
  }

  /** From Home. `lookTitle` is, for example, "Round frames". */
  async openLook(category: string, lookTitle: string) {
    await this.pressControl("All looks");
    await this.pressControl(category, "radio");
    const card = this.getControl(new RegExp(`^${lookTitle}\\.`));
    // The grid is virtualized, so a card exists only once it is near the screen.
    while (!(await card.isVisible()))
      await this.page.getByRole("button").last().scrollIntoViewIfNeeded();
    await card.click();
  }

  /** From Look Detail, on the first try-on. */
  async giveConsent() {
    await this.pressControl("Try on my face");
    await this.pressControl("Agree and continue");
  }

  async waitForCompare() {
    await this.getControl("Before and after divider", "slider").waitFor();
  }

  async addFavourite() {
    await this.pressControl("Favourite", "switch");
    await this.page.getByRole("switch", { name: "Favourite", checked: true }).waitFor();
  }

  async openTab(name: "Home" | "Gallery") {
    await this.pressControl(name, "tab");
  }

  async returnToTabs() {
    while (!(await this.getControl("Home", "tab").isVisible())) {
      await this.pressControl(/^(Back|Close)$/);
    }
  }
}
