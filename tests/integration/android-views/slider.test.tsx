import { fireEvent, render, screen } from '@testing-library/react-native';

import { SliderRow } from '../../../src/components/rows/SliderRow';

async function renderSlider() {
  const onChange = jest.fn();
  await render(
    <SliderRow title="Delay" value={5} min={0} max={10} step={1} formatValue={String} onChange={onChange} />,
  );
  return { onChange };
}

async function emitSliderEvent(eventName: string, value: number) {
  await fireEvent(screen.getByLabelText('Delay'), eventName, value);
}

test('commits a step by a screen reader, which has no start and no end', async () => {
  const { onChange } = await renderSlider();

  await emitSliderEvent('valueChange', 6);

  expect(onChange.mock.calls).toEqual([[6]]);
});

test('commits a drag once, on release', async () => {
  const { onChange } = await renderSlider();

  await emitSliderEvent('slidingStart', 5);
  await emitSliderEvent('valueChange', 6);
  await emitSliderEvent('valueChange', 7);
  await emitSliderEvent('slidingComplete', 7);

  expect(onChange.mock.calls).toEqual([[7]]);
});

test('names the slider with the prop that Android reads', async () => {
  await renderSlider();

  expect(screen.getByLabelText('Delay')).toHaveProp('accessibilityLabel', 'Delay');
});
