import { useCallback, useMemo } from 'react';
import { useProfile } from '../../hooks/useLearner';
import { useLoaded } from '../../hooks/useLoaded';
import { useServices } from '../../hooks/useServices';
import Frame from '../../ui/components/Frame';
import Pending from '../../ui/components/Pending';
import Reader from './Reader';

/** The Bible tab. It opens where the learner left off, or at the `ref` param. */
const ReaderScreen = () => {
  const { storage } = useServices();
  const userId = useProfile('id');
  const stored = useMemo(() => storage.account(userId), [storage, userId]);
  const { value: remembered, ...loading } = useLoaded(
    useCallback(
      async () => ({
        ref: await stored.readerPlace.read(),
        textSize: await stored.readerTextSize.read(),
      }),
      [stored],
    ),
  );

  return (
    <Frame>
      {remembered ? (
        <Reader stored={stored} remembered={remembered} />
      ) : (
        <Pending {...loading} />
      )}
    </Frame>
  );
};

export default ReaderScreen;
