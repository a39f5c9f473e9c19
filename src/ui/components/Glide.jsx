import { useContext, useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { CalmMotion } from '../appearance';

/** A view that glides sideways to `share` times its own width. */
const Glide = ({ share, style }) => {
  const isCalm = useContext(CalmMotion);
  const [position] = useState(() => new Animated.Value(share));
  const [width, setWidth] = useState(0);

  useEffect(() => {
    Animated.timing(position, {
      toValue: share,
      duration: isCalm ? 0 : 300,
      useNativeDriver: true,
    }).start();
  }, [isCalm, position, share]);

  return (
    <Animated.View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[
        style,
        {
          opacity: Math.sign(width),
          transform: [{ translateX: Animated.multiply(position, width) }],
        },
      ]}
    />
  );
};

export default Glide;
