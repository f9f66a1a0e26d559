import { useI18n } from '../../i18n';

const NO_FIGURE = '–';

export default function useFigureFormats() {
  const { formatDuration } = useI18n();
  return {
    formatMedian: (median) => (median === null ? NO_FIGURE : formatDuration(median)),
    /** Rounded down, so that 100% means every order. */
    formatOnTime: ({ onTime, completed }) =>
      completed > 0 ? `${Math.floor((1000 * onTime) / completed) / 10}%` : NO_FIGURE,
  };
}
