import { Fragment } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/**
 * `options` are `{ value, label, subtitle?, icon?, isDanger?, disabled? }`. With a `value` (null for none yet) it is a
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
      <View role={isChoice ? 'radiogroup' : undefined}>
        {options.map((option, index) => (
          <Fragment key={option.value}>
            {index > 0 ? <Divider /> : null}
            <ListRow
              role={isChoice ? 'radio' : 'button'}
              aria-checked={isChoice ? option.value === value : undefined}
              aria-label={option.label}
              accessibilityHint={option.subtitle}
              icon={option.icon}
              title={option.label}
              subtitle={option.subtitle}
              trailing={option.value === value ? <Icon name="checkmark-circle" size={22} color="primary" /> : null}
              isDanger={option.isDanger}
              disabled={option.disabled}
              hasChevron={false}
              onPress={() => selectOption(option)}
            />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
