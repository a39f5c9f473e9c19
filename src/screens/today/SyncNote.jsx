import { useTranslation } from 'react-i18next';
import { useAccount, useObserved } from '../../hooks/useServices';
import Hint from '../../ui/components/Hint';

const SyncNote = () => {
  const { t } = useTranslation();
  const { sync, hasServerProgress } = useAccount();
  const isOffline = useObserved(sync.isOffline);
  const isRestored = useObserved(hasServerProgress);
  return isOffline ? (
    <Hint
      icon="cloud-off-outline"
      message={t(isRestored ? 'today.offline' : 'today.notRestored')}
    />
  ) : null;
};

export default SyncNote;
