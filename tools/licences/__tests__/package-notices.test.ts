import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterEach, beforeEach, describe, expect, it } from "vitest";
import { collectPackageNotices } from "../package-notices";

let appDirectory;

beforeEach(() => {
  appDirectory = mkdtempSync(path.join(tmpdir(), "facewise-licences-"));
});

afterEach(() => {
  rmSync(appDirectory, { recursive: true });
});

function installPackage(name, manifestFields = {}) {
  const directory = path.join(appDirectory, "node_modules", name);
  const manifest = { name, license: "MIT", ...manifestFields };
  mkdirSync(directory, { recursive: true });
  writeFileSync(path.join(directory, "package.json"), JSON.stringify(manifest));
  writeFileSync(path.join(directory, "LICENSE"), `Licence of ${name}`);
}

function deleteLicenceFile(name) {
  rmSync(path.join(appDirectory, "node_modules", name, "LICENSE"));
}

function collectAppNotices(dependencies, injectedPackages = []) {
  const manifest = { name: "app", private: true, dependencies };
  writeFileSync(path.join(appDirectory, "package.json"), JSON.stringify(manifest));
  return collectPackageNotices(appDirectory, injectedPackages);
}

describe("collectPackageNotices", () => {
  it("reads the licence field and file of a dependency", () => {
    installPackage("library", { license: "ISC" });

    expect(collectAppNotices({ library: "*" })).toEqual([
      { name: "library", licence: "ISC", text: "Licence of library" },
    ]);
  });

  it("lists each package of a dependency cycle once", () => {
    installPackage("parent", { dependencies: { child: "*" } });
    installPackage("child", { dependencies: { parent: "*" } });

    expect(collectAppNotices({ parent: "*" })).toMatchObject([
      { name: "parent" },
      { name: "child" },
    ]);
  });

  it("lists only the dependencies of a private package", () => {
    installPackage("workspace", { private: true, dependencies: { library: "*" } });
    installPackage("library");

    expect(collectAppNotices({ workspace: "*" })).toMatchObject([{ name: "library" }]);
  });

  it("omits dependencies that RUNTIME_DEPENDENCIES excludes", () => {
    installPackage("@facewise/face", { private: true, dependencies: { sharp: "*" } });
    installPackage("sharp");

    expect(collectAppNotices({ "@facewise/face": "*" })).toEqual([]);
  });

  it("lists injectedPackages", () => {
    installPackage("polyfill");

    expect(collectAppNotices({}, ["polyfill"])).toMatchObject([{ name: "polyfill" }]);
  });

  it("resolves a package that has the name of a Node module", () => {
    installPackage("buffer");

    expect(collectAppNotices({ buffer: "*" })).toMatchObject([{ name: "buffer" }]);
  });

  it("converts a Markdown licence file to plain text", () => {
    installPackage("library");
    deleteLicenceFile("library");
    const markdown = "# MIT\n\n_Copyright &copy; 2023&ndash;2026_";
    writeFileSync(path.join(appDirectory, "node_modules/library/LICENSE.md"), markdown);

    expect(collectAppNotices({ library: "*" })[0].text).toBe("MIT\n\nCopyright © 2023–2026");
  });

  it("uses COPYRIGHT_HOLDERS for a package without a licence file", () => {
    installPackage("metro-runtime");
    deleteLicenceFile("metro-runtime");

    expect(collectAppNotices({ "metro-runtime": "*" })[0].text).toContain("Copyright (c) Meta");
  });

  it("throws for a package without a licence file or a known copyright holder", () => {
    installPackage("library");
    deleteLicenceFile("library");

    expect(() => collectAppNotices({ library: "*" })).toThrow('"library" has no licence file');
  });
});
