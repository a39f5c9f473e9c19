import { DotLottieReact, setWasmUrl } from '@lottiefiles/dotlottie-react';

// The player would otherwise fetch this from a CDN.
setWasmUrl('/dotlottie-player.wasm');

const Lottie = ({ source, still, size }) => (
  <DotLottieReact
    data={source}
    autoplay
    segment={still ? [source.op - 2, source.op - 1] : undefined}
    style={{ width: size, height: size }}
  />
);

export default Lottie;
