import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { HtmlFile } from '../services';

export async function shareHtmlFile({ name, content }: HtmlFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(content);
  // Android reads `mimeType`; iOS goes by the `.html` extension of `name`.
  await shareAsync(file.uri, { mimeType: 'text/html', dialogTitle: 'Share the scorecard' });
}
