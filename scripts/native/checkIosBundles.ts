import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { parse, type PlistObject } from "plist";

import {
  APP_TARGET,
  getPhaseFiles,
  WIDGET_TARGET,
  type XcodeProject,
} from "./checkIosProject";

const APP_GROUP = "group.app.mantel.clock";
const FONT_DIRECTORY = "assets/fonts";
/** CocoaPods copies this font into the app. */
const ICON_FONT = "MaterialDesignIcons.ttf";
const ICON_FILE = "ios/Mantel/Images.xcassets/AppIcon.appiconset/AppIcon.png";
const PNG_COLOUR_TYPE_OFFSET = 25;
const PNG_COLOUR_TYPE_RGB = 2;
const REQUIRED_INFO_KEYS: Record<string, string[]> = {
  [APP_TARGET]: [
    "CFBundleURLTypes",
    "NSCalendarsFullAccessUsageDescription",
    "NSPhotoLibraryAddUsageDescription",
    "UIApplicationSceneManifest",
    "UILaunchScreen",
  ],
  [WIDGET_TARGET]: ["NSCalendarsFullAccessUsageDescription", "NSExtension"],
};

function readPlist(file: string): PlistObject {
  return parse(readFileSync(file, "utf8")) as PlistObject;
}

function getArray(plist: PlistObject, key: string): string[] {
  const value = plist[key];
  return Array.isArray(value) ? value.map(String) : [];
}

/** Returns the paths, within the built bundle, of the fonts among `resources`. */
function getBundledFonts(resources: string[]): string[] {
  return resources
    .flatMap((resource) =>
      resource === FONT_DIRECTORY
        ? readdirSync(resource).map((file) => `fonts/${file}`)
        : [path.basename(resource)],
    )
    .filter((file) => file.endsWith(".ttf"));
}

function checkInfoPlist(targetName: string, bundledFonts: string[]): string[] {
  const file = `ios/${targetName}/Info.plist`;
  const info = readPlist(file);
  const listedFonts = getArray(info, "UIAppFonts");
  return [
    ...REQUIRED_INFO_KEYS[targetName]
      .filter((key) => !info[key])
      .map((key) => `${key} is missing or empty.`),
    ...Object.keys(info)
      .filter((key) => key.startsWith("NSLocation"))
      .map((key) => `${key} is present, but Mantel never uses location.`),
    ...bundledFonts
      .filter((font) => !listedFonts.includes(font))
      .map((font) => `UIAppFonts lacks ${font}.`),
    ...listedFonts
      .filter((font) => !bundledFonts.includes(font))
      .map((font) => `UIAppFonts lists ${font}, which is not bundled.`),
  ].map((problem) => `${file}: ${problem}`);
}

function checkBundle(
  project: XcodeProject,
  targetName: string,
  podFonts: string[],
): string[] {
  const resources = getPhaseFiles(
    project,
    targetName,
    "PBXResourcesBuildPhase",
  );
  const problems = checkInfoPlist(targetName, [
    ...getBundledFonts(resources),
    ...podFonts,
  ]);

  const entitlementsFile = `ios/${targetName}/${targetName}.entitlements`;
  const appGroups = getArray(
    readPlist(entitlementsFile),
    "com.apple.security.application-groups",
  );
  if (!appGroups.includes(APP_GROUP)) {
    problems.push(`${entitlementsFile}: app group ${APP_GROUP} is missing.`);
  }

  const privacyFile = `ios/${targetName}/PrivacyInfo.xcprivacy`;
  if (!resources.includes(privacyFile)) {
    problems.push(`${privacyFile}: not a resource of ${targetName}.`);
  }
  if (readPlist(privacyFile).NSPrivacyTracking !== false) {
    problems.push(`${privacyFile}: NSPrivacyTracking must be false.`);
  }
  return problems;
}

function checkIcon(): string[] {
  return readFileSync(ICON_FILE)[PNG_COLOUR_TYPE_OFFSET] === PNG_COLOUR_TYPE_RGB
    ? []
    : [`${ICON_FILE}: expected an RGB PNG with no alpha channel.`];
}

/** Returns the problems in both targets' property lists, entitlements, fonts and icon. */
export function checkBundles(project: XcodeProject): string[] {
  return [
    ...checkBundle(project, APP_TARGET, [ICON_FONT]),
    ...checkBundle(project, WIDGET_TARGET, []),
    ...checkIcon(),
  ];
}
