// Each language is named in itself, so that it can be found from the other.
const locale = { zh: '简体中文', en: 'English' };

export default {
  zh: {
    language: '语言',
    locale,
    appearance: '外观',
    theme: { system: '跟随系统', light: '浅色', dark: '深色' },
  },
  en: {
    language: 'Language',
    locale,
    appearance: 'Appearance',
    theme: { system: 'System', light: 'Light', dark: 'Dark' },
  },
};
