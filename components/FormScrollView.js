import { createContext, use, useEffect, useImperativeHandle, useRef } from 'react';
import { Keyboard, ScrollView } from 'react-native';

import { SPACING } from '../constants/theme';

const ScrollRefContext = createContext(null);

function scrollIntoView(scrollView, field) {
  const viewport = scrollView.getBoundingClientRect();
  const hiddenHeight = field.getBoundingClientRect().bottom + SPACING.md - viewport.bottom;
  if (hiddenHeight <= 0) return;

  const scrollOffset = viewport.top - scrollView.getInnerViewRef().getBoundingClientRect().top;
  scrollView.scrollTo({ y: scrollOffset + hiddenHeight });
}

/** A ScrollView whose fields can keep themselves above the keyboard with `useScrollAboveKeyboard`. */
export function FormScrollView({ ref, ...scrollProps }) {
  const scrollRef = useRef(null);
  useImperativeHandle(ref, () => scrollRef.current);

  return (
    <ScrollRefContext value={scrollRef}>
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" {...scrollProps} />
    </ScrollRefContext>
  );
}

/** Returns a field's ref. KeyboardAvoidingView only shrinks the scroll view, which can clip the focused field. */
export function useScrollAboveKeyboard(isFocused) {
  const scrollRef = use(ScrollRefContext);
  const fieldRef = useRef(null);

  useEffect(() => {
    if (!isFocused || !scrollRef) return undefined;
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollIntoView(scrollRef.current, fieldRef.current),
    );
    return () => subscription.remove();
  }, [isFocused, scrollRef]);

  return fieldRef;
}
