// The light player needs no eval, no WebAssembly and nothing from a CDN.
import player from 'lottie-web/build/player/lottie_light';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';

const Lottie = ({ source, still, size }) => {
  const holder = useRef(null);

  useEffect(() => {
    const animation = player.loadAnimation({
      container: holder.current,
      // The player writes into the data that it is given.
      animationData: structuredClone(source),
      autoplay: !still,
      loop: false,
    });
    if (still) {
      animation.goToAndStop(source.op - 1, true);
    }
    return () => animation.destroy();
  }, [source, still]);

  return <View ref={holder} style={{ width: size, height: size }} />;
};

export default Lottie;
