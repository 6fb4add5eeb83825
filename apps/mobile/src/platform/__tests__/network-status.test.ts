import NetInfo from "@react-native-community/netinfo";
import { createNetworkStatus } from "../network-status";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it("disables reachability requests", () => {
  createNetworkStatus();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])("reports isConnected %s as isOnline %s", (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createNetworkStatus().addListener(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
