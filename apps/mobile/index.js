// `uuid` requires `crypto.getRandomValues`, which Hermes lacks.
import "react-native-get-random-values";
import { createElement } from "react";
import { AppRegistry } from "react-native";
import { name as appName } from "./app.json";
import { App } from "./src/app/app";
import { createPhoneServices } from "./src/platform/phone-services";
import { createStoreBilling } from "./src/platform/store-billing";

// Babel inlines both values; see build-config.js.
const services = createPhoneServices({
  serverUrl: process.env.FACEWISE_SERVER_URL,
  billing: createStoreBilling(process.env.FACEWISE_PRODUCT_ID),
});

function Root() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);
