import { KeyFigure } from './KeyFigure';
import { SpreadRow } from './layout/SpreadRow';
import { useIsCompact } from './layout/useIsCompact';

const MAX_COMPACT_FIGURE_COUNT = 2;
const MAX_VALUE_CHARACTERS_PER_LINE = 30;

/** Spreads `figures`, the props of each `KeyFigure`, across a `KeyCard`. */
export function KeyFigureRow({ figures }) {
  const isCompact = useIsCompact();
  const characterCount = figures.map(({ value }) => value).join('').length;
  // A figure that wraps starts a line, so it must not be right-aligned.
  const canWrap =
    figures.length > MAX_COMPACT_FIGURE_COUNT &&
    (isCompact || characterCount > MAX_VALUE_CHARACTERS_PER_LINE);
  const isAtRightEdge = (index) => !canWrap && index > 0 && index === figures.length - 1;

  return (
    <SpreadRow>
      {figures.map((figure, index) => (
        <KeyFigure key={figure.label} {...figure} align={isAtRightEdge(index) ? 'right' : 'left'} />
      ))}
    </SpreadRow>
  );
}
