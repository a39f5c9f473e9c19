import LottieView from 'lottie-react-native';

/** Plays an animation once, or with `still` shows only its last frame. */
const Lottie = ({ source, still, size }) => (
  <LottieView
    source={source}
    autoPlay={!still}
    loop={false}
    progress={still ? 1 : undefined}
    style={{ width: size, height: size }}
  />
);

export default Lottie;
