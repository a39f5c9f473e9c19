import {
  startTransition,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

// Enough short verses to fill a tall phone.
const FIRST_ROWS = 14;

// A row with no more than its padding in view has been read.
const SLIVER = 12;

const boxOf = node => node.getBoundingClientRect();

/**
 * Shows a chapter from row `start` at once, however long it is: one screenful
 * is drawn first, and the rest around it when the phone is idle. A FlatList can
 * land on a row only if it knows every height beforehand, and verses wrap.
 */
export const useRowWindow = (rows, start, textSize, onReach) => {
  const scroller = useRef(null);
  const content = useRef(null);
  const nodes = useRef([]);
  const current = useRef(start);
  const [isWhole, setWhole] = useState(false);

  const reach = useCallback(
    index => {
      if (rows[index]) {
        current.current = index;
        onReach(rows[index].ref);
      }
    },
    [rows, onReach],
  );

  const offsetOf = (index, edge) =>
    boxOf(nodes.current[index])[edge] - boxOf(content.current).top;

  const land = () =>
    scroller.current?.scrollTo({
      y: current.current > 0 ? offsetOf(current.current, 'top') : 0,
      animated: false,
    });

  const follow = ({ nativeEvent }) => {
    if (!isWhole || !content.current) {
      return;
    }
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const top = rows.findIndex(
      (_row, index) => offsetOf(index, 'bottom') > contentOffset.y + SLIVER,
    );
    // The last verses cannot rise to the top, and are still the place.
    const isAtEnd =
      contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
    reach(isAtEnd ? Math.max(top, current.current) : top);
  };

  useEffect(() => {
    reach(start);
    const frame = requestAnimationFrame(() =>
      startTransition(() => setWhole(true)),
    );
    return () => cancelAnimationFrame(frame);
  }, [reach, start]);

  useLayoutEffect(land, [isWhole, textSize]);

  return {
    content,
    reach,
    isDrawn: index => isWhole || (index >= start && index < start + FIRST_ROWS),
    hold: useCallback((index, node) => {
      nodes.current[index] = node;
    }, []),
    scrollProps: {
      ref: scroller,
      onScroll: follow,
      scrollEventThrottle: 100,
      // A font that loads late, or a turned phone, moves every row.
      onContentSizeChange: land,
    },
  };
};
