/** Makes the scroll bars, pickers, focus outline and toolbar follow the app's appearance. */
export default function matchSystemChrome(_appearance, { scheme, colors }) {
  const { style } = document.documentElement;
  style.colorScheme = scheme;
  style.scrollbarColor = `${colors.outline} transparent`;
  style.setProperty('--page', colors.page);
  style.setProperty('--accent', colors.accent);
  document.querySelector('meta[name="theme-color"]').content = colors.page;
}
