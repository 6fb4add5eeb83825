import { JOB_ERROR_CODES } from "@facewise/contract";
import { useEffect, useState } from "react";
import {
  SERVER_MODES,
  serverSwitchesSchema,
  SWITCHES_PATH,
  type ServerSwitches,
} from "../../server/switches";
import { SelectField } from "./select-field";

async function requestSwitches(options?: RequestInit): Promise<ServerSwitches> {
  const response = await fetch(import.meta.env.SERVER_URL + SWITCHES_PATH, options);
  return serverSwitchesSchema.parse(await response.json());
}

export function ServerSwitchFields() {
  const [switches, setSwitches] = useState<ServerSwitches>({ mode: "normal" });
  useEffect(() => void requestSwitches().then(setSwitches), []);

  function saveSwitches(changes: Partial<ServerSwitches>) {
    const headers = { "Content-Type": "application/json" };
    const body = JSON.stringify({ ...switches, ...changes });
    void requestSwitches({ method: "PUT", headers, body }).then(setSwitches);
  }

  return (
    <>
      <SelectField
        label="mode"
        values={SERVER_MODES}
        value={switches.mode}
        onChange={(mode) => saveSwitches({ mode })}
      />
      {switches.mode === "failed" && (
        <SelectField
          label="error code"
          values={JOB_ERROR_CODES}
          value={switches.errorCode ?? "render_failed"}
          onChange={(errorCode) => saveSwitches({ errorCode })}
        />
      )}
    </>
  );
}
