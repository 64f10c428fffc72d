import { DividedList } from './DividedList';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/**
 * `options` are `{ value, label, subtitle?, icon?, isDanger? }`. With a `value` (null for none yet) it is a
 * single choice; without one it is an action menu. A tap calls `onClose`, then `onSelect(option.value)`.
 */
export function OptionSheet({ isVisible, title, options, value, onSelect, onClose }) {
  const isChoice = value !== undefined;

  function selectOption(option) {
    onClose();
    onSelect(option.value);
  }

  // An action often opens a picker or another sheet, which iOS cannot present while this one is still fading out.
  return (
    <Sheet isVisible={isVisible} hasExitAnimation={isChoice} title={title} onClose={onClose}>
      <DividedList role={isChoice ? 'radiogroup' : undefined}>
        {options.map((option) => (
          <ListRow
            key={option.value}
            role={isChoice ? 'radio' : 'button'}
            aria-checked={isChoice ? option.value === value : undefined}
            aria-label={option.label}
            accessibilityHint={option.subtitle}
            icon={option.icon}
            title={option.label}
            subtitle={option.subtitle}
            trailing={option.value === value ? <Icon name="checkmark-circle" size={22} color="primary" /> : null}
            isDanger={option.isDanger}
            hasChevron={false}
            onPress={() => selectOption(option)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
