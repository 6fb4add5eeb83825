import { existsSync, readdirSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { getStandardText, type Notice } from "./notice";
import { COPYRIGHT_HOLDERS, RUNTIME_DEPENDENCIES } from "./package-overrides";

interface PackageManifest {
  readonly name: string;
  readonly private?: boolean;
  readonly license?: string;
  readonly dependencies?: Record<string, string>;
}

function readManifest(packageDirectory: string): PackageManifest {
  const json = readFileSync(path.join(packageDirectory, "package.json"), "utf8");
  return JSON.parse(json) as PackageManifest;
}

/** Searches Node's lookup paths, because `exports` can hide package.json from `require.resolve`. */
function findPackageDirectory(name: string, parentDirectory: string): string {
  const require = createRequire(path.join(parentDirectory, "package.json"));
  const lookupPaths = require.resolve.paths(`${name}/package.json`) ?? [];
  const directory = lookupPaths.map((lookupPath) => path.join(lookupPath, name)).find(existsSync);
  if (!directory) throw new Error(`Dependency "${name}" of ${parentDirectory} is not installed`);
  return directory;
}

/** Removes headings, emphasis, line-break marks and entities, because the app shows plain text. */
function stripMarkdown(markdown: string): string {
  return markdown
    .replace(/^#+ |\b_|_\b| \\$/gm, "")
    .replaceAll("&copy;", "©")
    .replace(/&[mn]dash;/g, "–");
}

function readNotice(packageDirectory: string): Notice {
  const { name, license: licence } = readManifest(packageDirectory);
  if (!licence) throw new Error(`Package "${name}" has no license field`);

  const fileName = readdirSync(packageDirectory).find((entry) => /^licen[cs]e/i.test(entry));
  if (fileName) {
    const text = readFileSync(path.join(packageDirectory, fileName), "utf8");
    return { name, licence, text: fileName.endsWith(".md") ? stripMarkdown(text) : text };
  }

  const copyrightHolder = COPYRIGHT_HOLDERS[name];
  if (!copyrightHolder) {
    throw new Error(`Package "${name}" has no licence file and no entry in COPYRIGHT_HOLDERS`);
  }
  return { name, licence, text: getStandardText(licence, copyrightHolder) };
}

/**
 * Returns the notices of the run-time dependencies of `appDirectory` and of `injectedPackages`.
 * Private packages are traversed but not listed.
 */
export function collectPackageNotices(
  appDirectory: string,
  injectedPackages: readonly string[],
): Notice[] {
  const directories = new Set([
    appDirectory,
    ...injectedPackages.map((name) => findPackageDirectory(name, appDirectory)),
  ]);
  // Breadth-first traversal: a Set iterator also visits the values added during iteration.
  for (const directory of directories) {
    const { name, dependencies = {} } = readManifest(directory);
    for (const dependencyName of RUNTIME_DEPENDENCIES[name] ?? Object.keys(dependencies)) {
      directories.add(findPackageDirectory(dependencyName, directory));
    }
  }
  return [...directories].filter((directory) => !readManifest(directory).private).map(readNotice);
}
