import type { HtmlFile } from '../services';

/** A browser has no share sheet for local files, so the file is downloaded. */
export function shareHtmlFile({ name, content }: HtmlFile): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:text/html;charset=utf-8,${encodeURIComponent(content)}`;
  link.download = name;
  link.click();
  return Promise.resolve();
}
