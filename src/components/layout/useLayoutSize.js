import { useState } from 'react';

/** Measures a view through its `onLayout`. `size` is null until the view has an area. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    const { width, height } = layout;
    setSize(width > 0 && height > 0 ? { width, height } : null);
  }

  return { size, handleLayout };
}
