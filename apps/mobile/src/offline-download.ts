/** On phones every screen is part of the binary, so there is nothing to download. */
export function scheduleOfflineDownload(): void {}
