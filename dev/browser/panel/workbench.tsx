import { useState } from "react";
import type { Root } from "react-dom/client";
import { useStore } from "zustand";
import { SWITCH_VALUES, type SwitchName } from "../../switch-store";
import { switchStore } from "../persistent-switches";
import { PHONE_SIZES, type PhoneSizeName } from "../phone-sizes";
import { SelectField } from "./select-field";
import { ServerSwitchFields } from "./server-switches";

const SWITCH_NAMES = Object.keys(SWITCH_VALUES) as SwitchName[];
const PHONE_SIZE_NAMES = Object.keys(PHONE_SIZES) as PhoneSizeName[];
const FONT_SCALES = ["1", "1.3", "2"];

/** The app in a phone-sized frame, beside the switches of its stand-ins. */
function Workbench() {
  const switches = useStore(switchStore);
  const [sizeName, setSizeName] = useState(PHONE_SIZE_NAMES[0]);
  const [fontScale, setFontScale] = useState(FONT_SCALES[0]);
  const { width, height, insetTop, insetBottom } = PHONE_SIZES[sizeName];
  return (
    <main className="workbench">
      <iframe
        title="Facewise"
        width={width}
        height={height}
        src={`/?insetTop=${insetTop}&insetBottom=${insetBottom}&fontScale=${fontScale}`}
      />
      <aside>
        <h2>Phone</h2>
        <SelectField
          label="size"
          values={PHONE_SIZE_NAMES}
          value={sizeName}
          onChange={setSizeName}
        />
        <SelectField
          label="text scale"
          values={FONT_SCALES}
          value={fontScale}
          onChange={setFontScale}
        />
        {SWITCH_NAMES.map((name) => (
          <SelectField
            key={name}
            label={name}
            values={SWITCH_VALUES[name]}
            value={switches[name]}
            onChange={(value) => switchStore.setState({ [name]: value })}
          />
        ))}
        <h2>Server</h2>
        <ServerSwitchFields />
      </aside>
    </main>
  );
}

export function startWorkbench(root: Root): void {
  root.render(<Workbench />);
}
