import { View } from 'react-native';

import { SPACING } from '../constants/theme';

const FLEX_KEYWORDS = { start: 'flex-start', end: 'flex-end', between: 'space-between' };

/** A column. `gap` and `padding` are SPACING keys; `align` and `justify` also accept 'start', 'end' and 'between'. */
export function Stack({ gap, padding, align, justify, flex, style, ...viewProps }) {
  const layoutStyle = {
    flex,
    gap: SPACING[gap],
    padding: SPACING[padding],
    alignItems: FLEX_KEYWORDS[align] ?? align,
    justifyContent: FLEX_KEYWORDS[justify] ?? justify,
  };
  return <View style={[layoutStyle, style]} {...viewProps} />;
}
