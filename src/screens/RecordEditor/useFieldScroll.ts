import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import type { TypedField } from '../../domain/recordEdits';

export interface FieldScroll {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** Call from `onLayout` of the scroll view's direct child that contains `fields`. */
  trackFields(event: LayoutChangeEvent, ...fields: TypedField[]): void;
  scrollToField(field: TypedField): void;
}

export function useFieldScroll(): FieldScroll {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offsetsRef = useRef(new Map<TypedField, number>());
  const isMotionReduced = useReducedMotion();
  return {
    scrollViewRef,
    trackFields: (event, ...fields) =>
      fields.forEach((field) => offsetsRef.current.set(field, event.nativeEvent.layout.y)),
    scrollToField: (field) =>
      scrollViewRef.current?.scrollTo({ y: offsetsRef.current.get(field) ?? 0, animated: !isMotionReduced }),
  };
}
