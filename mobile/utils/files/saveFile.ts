import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface GeneratedFile {
  name: string;
  mimeType: string;
  text: string;
}

/** Hands a generated file such as a .csv to the share sheet. In a browser it downloads. */
export const saveFile = async ({ name, mimeType, text }: GeneratedFile): Promise<void> => {
  const file = new File(Paths.cache, name.replace(/[^\p{L}\p{N}._-]+/gu, '-'));
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
};
