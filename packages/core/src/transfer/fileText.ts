import { utf8toString } from '@exodus/bytes/utf8.js';
import { ImportRefusal, MAX_FILE_MB } from './refusal';

export interface ImportFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export async function readFileText(file: ImportFile): Promise<string> {
  if (file.sizeBytes > MAX_FILE_MB * 1_000_000) throw new ImportRefusal('tooLarge');
  const bytes = await file.readBytes();

  const opening = String.fromCharCode(...bytes.subarray(0, 12));
  if (['PK\x03\x04', 'PK\x05\x06'].includes(opening.slice(0, 4))) throw new ImportRefusal('zip');
  if (/^(\x89PNG|\xff\xd8\xff|GIF8|RIFF....WEBP|....ftyp)/s.test(opening)) {
    throw new ImportRefusal('picture');
  }

  if (bytes.includes(0)) throw new ImportRefusal('notUtf8');
  try {
    return utf8toString(bytes);
  } catch {
    throw new ImportRefusal('notUtf8');
  }
}
