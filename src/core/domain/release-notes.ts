export interface Release {
  /** `major.minor.patch`. */
  version: string;
  changes: string[];
}

const MAX_CHANGE_COUNT = 4;

/** Negative when `first` is the older version. */
function compareVersions(first: string, second: string): number {
  const secondParts = second.split('.');
  const differences = first
    .split('.')
    .map((part, index) => Number(part) - Number(secondParts[index]));
  return differences.find((difference) => difference !== 0) ?? 0;
}

/** The changes after `lastSeenVersion` up to `version`, newest release first. */
export function selectUnseenChanges(
  releases: Release[],
  lastSeenVersion: string | undefined,
  version: string,
): string[] {
  if (lastSeenVersion === undefined) return [];
  return releases
    .filter((release) => compareVersions(release.version, lastSeenVersion) > 0)
    .filter((release) => compareVersions(release.version, version) <= 0)
    .sort((first, second) => compareVersions(second.version, first.version))
    .flatMap((release) => release.changes)
    .slice(0, MAX_CHANGE_COUNT);
}
