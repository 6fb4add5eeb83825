/** The entry point of a debug build on a phone: every service is real except Billing. */
import "react-native-get-random-values";
import { createElement } from "react";
import { AppRegistry } from "react-native";
import { name as appName } from "../../apps/mobile/app.json";
import { App } from "../../apps/mobile/src/app/app";
import { createPhoneServices } from "../../apps/mobile/src/platform/phone-services";
import { createFakeBilling } from "../fake-billing";
import { createSwitchStore } from "../switch-store";

const services = createPhoneServices({
  serverUrl: process.env.FACEWISE_SERVER_URL,
  billing: createFakeBilling(createSwitchStore()),
});

function Root() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);
