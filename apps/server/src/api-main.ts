import { startApiService } from "./api-service";
import { readApiConfig } from "./config/process-config";
import { createLogger } from "./logger";
import { runProcess } from "./run-process";
import { APP_STORE_API_URLS, createAppStoreFetcher } from "./subscriptions/app-store";
import { createGooglePlayFetcher, GOOGLE_PLAY_API_URL } from "./subscriptions/google-play";
import { createReceiptVerifier } from "./subscriptions/receipt-verifier";

const STORE_TIMEOUT_MS = 5000;

await runProcess(async () => {
  const { appStore, googlePlay, productId, logLevel, ...config } = readApiConfig(process.env);
  const storeOptions = { productId, timeoutMs: STORE_TIMEOUT_MS };
  const apple =
    appStore &&
    createAppStoreFetcher({
      ...appStore,
      ...storeOptions,
      apiUrls: APP_STORE_API_URLS,
      enableOnlineChecks: true,
    });
  const google =
    googlePlay &&
    createGooglePlayFetcher({ ...googlePlay, ...storeOptions, apiUrl: GOOGLE_PLAY_API_URL, fetch });

  const getNow = () => new Date();
  const verifyReceipt = createReceiptVerifier({
    stores: { apple, google },
    timeoutMs: STORE_TIMEOUT_MS,
    getNow,
  });
  return startApiService({ ...config, verifyReceipt, getNow, logger: createLogger(logLevel) });
});
