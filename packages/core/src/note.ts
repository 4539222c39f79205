export const MAX_NOTE_LENGTH = 280;

/** In code points, so that an emoji counts once. */
export function noteLength(text: string): number {
  return Array.from(text.trim()).length;
}

export function toStoredNote(text: string): string | null {
  return text.trim().replace(/\r\n?/g, '\n') || null;
}
