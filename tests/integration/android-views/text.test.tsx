import { render, screen } from '@testing-library/react-native';

import { AppText } from '../../../src/components/text/AppText';
import { FittedValue } from '../../../src/components/text/FittedValue';

test('gives a fitted value a box that is higher than its line, which Android rounds up', async () => {
  await render(<FittedValue text="87" maxSize={{ width: 200, height: 44.1 }} />);

  expect(screen.getByText('87')).toHaveStyle({ fontSize: 40, lineHeight: 44, height: 45 });
});

test('draws the unit of a fitted value smaller than its digits', async () => {
  await render(<FittedValue text="341 m" maxSize={{ width: 200, height: 44.1 }} />);

  expect(screen.getByText('m')).toHaveStyle({ fontSize: 24 });
});

test('marks live text with the prop that Android reads', async () => {
  await render(<AppText aria-live="polite">Enter a number</AppText>);

  expect(screen.getByText('Enter a number')).toHaveProp('accessibilityLiveRegion', 'polite');
});
