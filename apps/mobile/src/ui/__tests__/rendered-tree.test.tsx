import { render } from '@testing-library/react-native';
import { Pressable, Text } from 'react-native';
import { findFontScaleProblems, findTreeProblems } from '../../../../../test/app/rendered-tree';

const findProblems = element => findTreeProblems(render(element).toJSON());

test('the tree check reports text outside <Text>', () => {
  expect(findTreeProblems({ type: 'View', props: {}, children: ['stray'] })).toEqual([
    'Text "stray" is outside <Text>',
  ]);
});

test('the tree check reports a control with no label', () => {
  expect(findProblems(<Pressable role="button" style={{ minHeight: 48 }} />)).toEqual([
    'A button has no accessibility label',
  ]);
});

test('the tree check reports a small target', () => {
  expect(findProblems(<Pressable role="button" aria-label="Go" style={{ height: 24 }} />)).toEqual([
    'Control "Go" declares no 48-point target',
  ]);
});

test('the tree check reports a missing placeholder value', () => {
  expect(findProblems(<Text>{'Hello, {{name}}'}</Text>)).toHaveLength(1);
});

test('the font scale check reports a sentence that does not scale', () => {
  const tree = render(<Text allowFontScaling={false}>Read me</Text>).toJSON();
  expect(findFontScaleProblems(tree)).toEqual(['Text "Read me" ignores the font scale']);
});
