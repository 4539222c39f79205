import { fromBase64 } from '@exodus/bytes/base64.js';
import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import { Share } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import type { FileExchange } from '../services/FileExchange';

export const files: FileExchange = {
  async pickFile() {
    try {
      const [{ uri, name, size }] = await pick();
      return {
        name: name ?? '',
        sizeBytes: size ?? (await FileSystem.stat(uri)).size,
        readBytes: async () => fromBase64(await FileSystem.readFile(uri, 'base64')),
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },

  async shareCsv(name, text) {
    const path = `${Dirs.CacheDir}/${name}`;
    await FileSystem.writeFile(path, text);
    await Share.share({ url: `file://${path}` });
  },
};
