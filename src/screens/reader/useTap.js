import { useRef } from 'react';

const SLOP = 10;

/** A Pressable's props for a tap, which a touch that moves over 10 points is not. */
export const useTap = onTap => {
  const touch = useRef({});

  const track = ({ nativeEvent: { pageX, pageY } }) => {
    const { x, y } = touch.current;
    touch.current.hasMoved ||= Math.hypot(pageX - x, pageY - y) > SLOP;
  };

  return {
    // A browser otherwise waits, and so misses where a quick drag began.
    delayPressIn: 0,
    onPressIn: ({ nativeEvent }) => {
      touch.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    },
    onPressMove: track,
    onPressOut: track,
    onPress: event => {
      const { pageX, detail } = event.nativeEvent;
      // A screen reader or a keyboard presses with no touch to measure.
      const isTouch = pageX !== undefined && detail !== 0;
      track(event);
      if (!isTouch || !touch.current.hasMoved) {
        onTap();
      }
    },
  };
};
