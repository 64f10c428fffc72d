import { act } from '@testing-library/react-native';
import { Profiler } from 'react';

import * as textModule from '../../../components/Text';

// VirtualizedList sets state from a timer, which would otherwise fire outside act().
jest.useFakeTimers();

/**
 * Wraps every design-system Text in React's Profiler. Text is not memoized, so a row that renders also renders its texts.
 * Returns `listRenderedTexts(runAction)`, which resolves to the content of each Text render that the action causes.
 */
export function setUpTextProfiler() {
  const { Text } = textModule;
  let renderedTexts = [];

  jest.spyOn(textModule, 'Text').mockImplementation((props) => (
    <Profiler id="Text" onRender={() => renderedTexts.push(props.children)}>
      <Text {...props} />
    </Profiler>
  ));

  return async function listRenderedTexts(runAction) {
    renderedTexts = [];
    await act(async () => runAction());
    return [...renderedTexts];
  };
}
