export const UNDO_WINDOW_MS = 5_000;
const DUPLICATE_WINDOW_MS = 3_000;

/** `previousTapAt` is the same source's last accepted tap. A clock set back is no duplicate. */
export function isDuplicateTap(previousTapAt: number, now: number): boolean {
  return now >= previousTapAt && now - previousTapAt < DUPLICATE_WINDOW_MS;
}
