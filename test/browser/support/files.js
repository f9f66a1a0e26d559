import { button } from './pages.js';

/** Presses the button `label`, and returns the file chooser that it opens. */
export async function openChooser(page, label) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, label).click(),
  ]);
  return chooser;
}

/** `files` holds the bytes of each by its name. */
export async function pickFiles(page, label, files) {
  const chooser = await openChooser(page, label);
  await chooser.setFiles(
    Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: 'application/pdf' })),
  );
}

/** The page inside the document viewer. */
export const viewerOf = (page) => page.getByTestId('viewer').contentFrame();

export const openFile = (page, title) =>
  page.getByTestId('file-row').filter({ hasText: title }).click();
