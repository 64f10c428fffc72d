import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter, FlatList, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AsyncList, Screen, Text, TextField } from '../../components';
import { renderComponent } from './renderComponent';

test.each([
  [600, [[{ y: 262 }]]],
  [380, []],
])('the keyboard answers a focused field that ends at %i with the scrolls %j', async (fieldBottom, expectedCalls) => {
  const scrollRef = createRef();
  await renderComponent(
    <Screen scrollRef={scrollRef}>
      <TextField label="Bio" value="" />
    </Screen>,
  );
  Object.assign(scrollRef.current, {
    getBoundingClientRect: () => ({ top: 100, bottom: 400 }),
    getInnerViewRef: () => ({ getBoundingClientRect: () => ({ top: 50 }) }),
    scrollTo: jest.fn(),
  });
  screen.UNSAFE_getByType(TextField).findByType(View).instance.getBoundingClientRect = () => ({ bottom: fieldBottom });

  fireEvent(screen.getByLabelText('Bio'), 'focus');
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 400, height: 300 } }));

  expect(scrollRef.current.scrollTo.mock.calls).toEqual(expectedCalls);
});

test.each([
  ['without a footer', null, 50],
  ['with a footer', <Text key="footer">Pay</Text>, 16],
])('a list in a Screen %s clears a 34-point bottom inset', async (_, footer, expectedPadding) => {
  await renderComponent(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 34, left: 0 }}>
      <Screen isScrollable={false} footer={footer}>
        <AsyncList state={{ status: 'ready', data: [] }} />
      </Screen>
    </SafeAreaInsetsContext>,
  );

  const { contentContainerStyle } = screen.UNSAFE_getByType(FlatList).props;
  expect(StyleSheet.flatten(contentContainerStyle).paddingBottom).toBe(expectedPadding);
});
