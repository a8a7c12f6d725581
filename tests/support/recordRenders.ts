import { Text, View } from 'react-native';

/** Records each render of a `Text` or `View` from now on. Every component of the app renders at least one of them. */
export function recordRenders() {
  const textRenders = jest.spyOn(Text.prototype, 'render');
  const viewRenders = jest.spyOn(View.prototype, 'render');

  return {
    getRenderedTexts: () => textRenders.mock.results.map(({ value: element }) => element.props.children),
    getViewRenderCount: () => viewRenders.mock.calls.length,
  };
}
