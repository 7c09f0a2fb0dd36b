/** On phones the player is part of the binary, so there is nothing to fetch. */
export function usePlayerPreload(): void {}
