import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderComponent } from '../../../test/render-component';
import { SearchField } from './search-field';

it.each([
  { width: 390, fontScale: 1, expectedPlaceholder: 'Search name or phone' },
  { width: 390, fontScale: 2, expectedPlaceholder: 'Search' },
  { width: 320, fontScale: 1, expectedPlaceholder: 'Search' },
])('shows $expectedPlaceholder at width=$width, fontScale=$fontScale', async ({ expectedPlaceholder, ...metrics }) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), ...metrics } });

  await renderComponent(<SearchField value="" onChangeText={jest.fn()} placeholder="Search name or phone" />);

  expect(screen.getByLabelText('Search name or phone')).toHaveProp('placeholder', expectedPlaceholder);
});
