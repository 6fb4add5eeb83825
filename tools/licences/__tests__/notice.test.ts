import { describe, expect, it } from "vitest";
import { getStandardText, mergeNotices } from "../notice";

const FULL_LINE = "Permission is hereby granted, free of charge, to any person";

function createNotice(name, text) {
  return { name, licence: "MIT", text };
}

describe("getStandardText", () => {
  it.each(["MIT", "BSD-3-Clause"])("inserts copyrightHolder into %s", (licence) => {
    expect(getStandardText(licence, "Example Ltd")).toMatch(/^Copyright \(c\) Example Ltd\s*$/m);
  });

  it("throws RangeError for an unknown identifier", () => {
    expect(() => getStandardText("Unknown-1.0", "Example Ltd")).toThrow(RangeError);
  });
});

describe("mergeNotices", () => {
  it("merges texts that differ only in line wrapping", () => {
    const notices = [
      createNotice("a", `${FULL_LINE}\nhere`),
      createNotice("b", `${FULL_LINE} here`),
    ];

    expect(mergeNotices(notices)).toEqual([createNotice("a, b", `${FULL_LINE} here`)]);
  });

  it("sorts distinct texts by name", () => {
    const notices = [createNotice("b", "Text B"), createNotice("a", "Text A")];

    expect(mergeNotices(notices)).toEqual(notices.toReversed());
  });

  it("names a package that is installed twice once", () => {
    const notice = createNotice("a", "Text");

    expect(mergeNotices([notice, notice])).toEqual([notice]);
  });

  it.each(["\nParagraph", "* Item", "Copyright"])("keeps the line break before %j", (nextLine) => {
    const notice = createNotice("a", `${FULL_LINE}\n${nextLine}`);

    expect(mergeNotices([notice])).toEqual([notice]);
  });
});
