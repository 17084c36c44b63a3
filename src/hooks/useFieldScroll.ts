import {useEffect, useRef, useState, type Ref} from 'react';
import {Keyboard, type LayoutChangeEvent, type ScrollView} from 'react-native';

/** A taller field scrolls to its end, where its error message is. */
const MAX_SHOWN_HEIGHT = 300;

interface FieldScroll<Field> {
  scrollRef: Ref<ScrollView>;
  /** Returns the `onLayout` handler of `field`, which is a direct child of the scroll view. */
  trackLayout(field: Field): (event: LayoutChangeEvent) => void;
  /** Closes the keyboard, and scrolls after the next render, which adds the error message. */
  revealField(field: Field): void;
}

export function useFieldScroll<Field>(): FieldScroll<Field> {
  const scrollRef = useRef<ScrollView>(null);
  const [offsets] = useState(() => new Map<Field, number>());
  const [request, setRequest] = useState<{field: Field} | null>(null);

  useEffect(() => {
    if (request) {
      Keyboard.dismiss();
      scrollRef.current?.scrollTo({y: offsets.get(request.field)});
    }
  }, [offsets, request]);

  return {
    scrollRef,
    trackLayout: field => event => {
      const {y, height} = event.nativeEvent.layout;
      offsets.set(field, y + Math.max(0, height - MAX_SHOWN_HEIGHT));
    },
    revealField: field => setRequest({field}),
  };
}
