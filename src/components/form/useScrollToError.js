import { useRef } from 'react';
import { get } from 'react-hook-form';
import { Keyboard } from 'react-native';

/**
 * Scrolls to the first section of a form that has an error.
 * @param {Record<string, string[]>} fieldNamesBySection In the order of the screen.
 */
export function useScrollToError(fieldNamesBySection) {
  const scrollRef = useRef(null);
  const sectionOffsetsRef = useRef({});

  function recordSectionLayout(section, event) {
    sectionOffsetsRef.current[section] = event.nativeEvent.layout.y;
  }

  function scrollToError(errors) {
    const section = Object.keys(fieldNamesBySection).find((candidate) =>
      fieldNamesBySection[candidate].some((name) => get(errors, name)),
    );
    Keyboard.dismiss();
    scrollRef.current.scrollTo({ y: sectionOffsetsRef.current[section] });
  }

  return { scrollRef, recordSectionLayout, scrollToError };
}
