import { KeyFigure } from './KeyFigure';
import { SpreadRow } from './layout/SpreadRow';
import { useIsCompact } from './layout/useIsCompact';

const MAX_COMPACT_FIGURE_COUNT = 2;

/** Spreads `figures`, the props of each `KeyFigure`, across a `KeyCard`. */
export function KeyFigureRow({ figures }) {
  // A figure that wraps starts a line, so it must not be right-aligned.
  const canWrap = useIsCompact() && figures.length > MAX_COMPACT_FIGURE_COUNT;
  const isAtRightEdge = (index) => !canWrap && index > 0 && index === figures.length - 1;

  return (
    <SpreadRow>
      {figures.map((figure, index) => (
        <KeyFigure key={figure.label} {...figure} align={isAtRightEdge(index) ? 'right' : 'left'} />
      ))}
    </SpreadRow>
  );
}
