import { openPostgresBackend } from "../../../test/postgres-backend";
import { describePreviewStore } from "../../../test/suites/store-suite";

describePreviewStore(openPostgresBackend);
