import Icon from './Icon';
import TappableRow from './TappableRow';

export default function CheckboxRow({ value, onChange, ...row }) {
  return (
    <TappableRow
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      leading={
        <Icon
          name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          color={value ? 'accent' : 'outline'}
        />
      }
      {...row}
    />
  );
}
