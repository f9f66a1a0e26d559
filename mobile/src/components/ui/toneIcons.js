export const TONE_ICONS = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  info: 'information-outline',
  active: 'bell-outline',
  neutral: 'information-outline',
};
