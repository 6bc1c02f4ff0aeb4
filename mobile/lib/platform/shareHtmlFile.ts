import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { HtmlFile } from '../services';

export async function shareHtmlFile({ name, content }: HtmlFile): Promise<void> {
  // The previous card is removed only now, because a receiving app may read it after the sheet closes.
  const directory = new Directory(Paths.cache, 'scorecard');
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, name);
  file.write(content);
  // Android reads `mimeType`; iOS goes by the `.html` extension of `name`.
  await shareAsync(file.uri, { mimeType: 'text/html', dialogTitle: 'Share the scorecard' });
}
