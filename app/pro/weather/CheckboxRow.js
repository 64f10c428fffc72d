import { Icon, ListRow } from '../../../components';

export function CheckboxRow({ isChecked, ...rowProps }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      hasChevron={false}
      leading={
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={26}
          color={isChecked ? 'primary' : 'borderStrong'}
        />
      }
      {...rowProps}
    />
  );
}
