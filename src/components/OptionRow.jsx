import Icon from './Icon';
import Row from './Row';

/** One option of a single choice. Its RowGroup takes role="radiogroup". */
export default function OptionRow({ isSelected, ...rowProps }) {
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={24}
          color={isSelected ? 'link' : 'input-border'}
        />
      }
      {...rowProps}
    />
  );
}
