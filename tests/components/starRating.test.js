import { screen } from '@testing-library/react-native';

import { Icon, StarRating } from '../../components';
import { renderComponent } from './renderComponent';

test('a rating of 3.7 is drawn as three and a half stars', async () => {
  await renderComponent(<StarRating value={3.7} />);

  const iconNames = screen.UNSAFE_getAllByType(Icon).map((icon) => icon.props.name);
  expect(iconNames).toEqual(['star', 'star', 'star', 'star-half', 'star-outline']);
});
