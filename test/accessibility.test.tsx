import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';

import { createSample } from '../dev/sample/createSample';
import { SAMPLE_SIZES } from '../dev/sample/loadSample';
import { TEST_NOW } from './fakes/clock';
import { renderApp, TABLET_WINDOW } from './renderApp';
import { listRouteUrls } from './routes';

const sample = createSample(SAMPLE_SIZES.small!, TEST_NOW);

/** `Pressable` gives its host view an `onClick`. */
function isControl(element: TestInstance) {
  const { onClick, onPress, onAccessibilityAction } = element.props;
  const isInteractive = element.type === 'TextInput' || onClick || onPress || onAccessibilityAction;
  return Boolean(isInteractive) && !isHiddenFromAccessibility(element);
}

function getText(node: TestInstance | string): string {
  if (typeof node === 'string') return node;
  return isHiddenFromAccessibility(node) ? '' : node.children.map(getText).join('');
}

function describeControl(element: TestInstance) {
  const { props, type } = element;
  return {
    role: props.role ?? props.accessibilityRole ?? (type === 'TextInput' ? 'textbox' : ''),
    name: (props['aria-label'] ?? props.accessibilityLabel ?? getText(element)).trim(),
  };
}

describe.each([
  ['phone', undefined],
  ['tablet', TABLET_WINDOW],
])('on a %s', (_device, window) => {
  it.each(listRouteUrls(sample.records[0]!.id))(
    'gives every control of %s a role and a name',
    async (url) => {
      await renderApp({ ...sample, url, window });

      const controls = screen.container.queryAll(isControl).map(describeControl);

      expect(controls).not.toEqual([]);
      expect(controls.filter(({ role, name }) => !role || !name)).toEqual([]);
    },
  );
});
