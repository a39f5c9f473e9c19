import { useEffect, useRef, useState } from 'react';
import { readAloud } from '../services/speech';

/** Starts and stops the phone's voice, which falls silent when the caller goes. */
export const useReadAloud = () => {
  const reading = useRef(null);
  const [isReading, setReading] = useState(false);
  const [lacksVoice, setLacksVoice] = useState(false);

  useEffect(() => () => reading.current?.stop(), []);

  const toggle = async passages => {
    if (isReading) {
      reading.current.stop();
      return;
    }
    setReading(true);
    setLacksVoice(false);
    reading.current = readAloud(passages);
    setLacksVoice(!(await reading.current.ended));
    setReading(false);
  };

  return { isReading, lacksVoice, toggle };
};
